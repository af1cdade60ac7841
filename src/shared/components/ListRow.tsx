import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Static content at the end of the row, such as a time or a badge. */
  trailing?: ReactNode;
  /** Controls at the end of the row. They are outside the row's own touch target. */
  actions?: ReactNode;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  hasDivider = true,
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const contentStyle = [styles.content, !actions && styles.trailingGutter];
  const content = (
    <>
      {leading}
      <Column fill>
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );

  return (
    <Row gap="sm" style={hasDivider && styles.divider}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions ? (
        <Row gap="xs" style={styles.trailingGutter}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingLeft: layout.gutter,
    paddingVertical: spacing.sm + 2,
  },
  trailingGutter: { paddingRight: layout.gutter },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
}));
