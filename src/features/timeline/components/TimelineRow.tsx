import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, spacing, type Tone } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { IconBadge } from "shared/components/IconBadge";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable, type TouchableProps } from "shared/components/Touchable";

const BADGE_SIZE = 32;

interface TimelineRowProps extends TouchableProps {
  icon: LucideIcon;
  tone: Tone;
  title: ReactNode;
  time: string;
  /** Paragraphs under the title. Empty ones are left out. */
  paragraphs: readonly (string | null | undefined)[];
  maxLineCount?: number;
  /** Draws the line down to the next row. */
  hasConnector: boolean;
  children?: ReactNode;
}

export function TimelineRow({
  icon,
  tone,
  title,
  time,
  paragraphs,
  maxLineCount,
  hasConnector,
  children,
  ...touchableProps
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <View style={styles.leading}>
        <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />
        {hasConnector && <View style={styles.connector} />}
      </View>
      <Column fill style={[styles.content, hasConnector && styles.connectedContent]}>
        <Row gap="sm" align="baseline" justify="space-between">
          <Text weight="medium">{title}</Text>
          <Text variant="caption" color="hint" style={styles.time}>
            {time}
          </Text>
        </Row>
        {paragraphs.filter(Boolean).map((paragraph, index) => (
          <Text key={index} variant="small" color="secondary" numberOfLines={maxLineCount}>
            {paragraph}
          </Text>
        ))}
        {children}
      </Column>
    </Touchable>
  );
}

/** Content beside the connector, with no badge of its own. `children` bring their own gutter. */
export function TimelineInset({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.inset}>
      <View style={styles.insetContent}>{children}</View>
    </View>
  );
}

const CONNECTOR_WIDTH = 2;
const CONNECTOR_OFFSET = (BADGE_SIZE - CONNECTOR_WIDTH) / 2;

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.gutter,
  },
  leading: { width: BADGE_SIZE, alignItems: "center" },
  connector: {
    flex: 1,
    width: CONNECTOR_WIDTH,
    marginVertical: spacing.xs,
    backgroundColor: colors.hairline,
  },
  content: { paddingVertical: spacing.xs },
  connectedContent: { paddingBottom: spacing.lg },
  time: { flexShrink: 0 },
  inset: { paddingLeft: layout.gutter + CONNECTOR_OFFSET },
  insetContent: {
    paddingLeft: CONNECTOR_OFFSET + spacing.md - layout.gutter,
    borderLeftWidth: CONNECTOR_WIDTH,
    borderLeftColor: colors.hairline,
  },
}));
