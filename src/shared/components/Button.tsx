import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { type ForegroundColor, layout, radius, resolveColor, spacing } from "core/theme/theme";
import { createThemedStyles, useTheme } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const LABEL_COLORS = {
  primary: "page",
  secondary: "main",
  danger: "red",
  link: "accent",
} satisfies Record<string, ForegroundColor>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "small";
  icon?: LucideIcon;
  isLoading?: boolean;
  /** Shares a row's width equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = variant === "link" ? "small" : "regular",
  icon,
  isLoading = false,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[styles.base, styles[size], styles[variant], fill && styles.fill, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text
        variant={size === "small" ? "small" : "body"}
        weight="semibold"
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: layout.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  regular: { minHeight: layout.controlHeight, paddingHorizontal: spacing.lg },
  small: { minHeight: layout.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.main },
  secondary: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.edge },
  danger: { backgroundColor: tones.red.background },
  link: { paddingHorizontal: 0 },
  fill: { flex: 1, paddingHorizontal: spacing.xs },
}));
