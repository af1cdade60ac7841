import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { layout, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  /** Omit it for a chip that acts rather than selects. */
  isSelected?: boolean;
  role?: "radio" | "checkbox" | "button";
  icon?: LucideIcon;
  /** Takes a share of its row's spare width, and needs less padding to fit. */
  fill?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  isSelected,
  role = isSelected === undefined ? "button" : "radio",
  icon,
  fill,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "page" : "secondary";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      style={[styles.touchTarget, fill && styles.fill]}
      onPress={onPress}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, fill && styles.narrowPadding, isSelected && styles.selected]}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="small" weight="medium" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A full-width line of chips that scrolls sideways. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row gap="sm" gutter>
        {children}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    maxWidth: 260,
    justifyContent: "center",
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  fill: { flexGrow: 1 },
  narrowPadding: { paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.main, borderColor: colors.main },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
