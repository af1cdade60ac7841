import type { ReactNode } from "react";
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
  const content = (
    <Row gap="md" style={[styles.content, !actions && styles.trailingGutter]}>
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
    </Row>
  );

  return (
    <Row gap="sm" style={hasDivider && styles.divider}>
      <Column fill>
        {touchableProps.onPress ? <Touchable {...touchableProps}>{content}</Touchable> : content}
      </Column>
      {actions ? (
        <Row gap="xs" style={styles.trailingGutter}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { minHeight: 52, paddingLeft: layout.gutter, paddingVertical: spacing.sm + 2 },
  trailingGutter: { paddingRight: layout.gutter },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
}));
