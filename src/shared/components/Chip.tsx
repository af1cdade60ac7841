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
  onPress: () => void;
}

export function Chip({
  label,
  isSelected,
  role = isSelected === undefined ? "button" : "radio",
  icon,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "page" : "secondary";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      style={styles.touchTarget}
      onPress={onPress}
    >
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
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
  selected: { backgroundColor: colors.main, borderColor: colors.main },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
