import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { layout, radius } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const ICON_COLORS = { secondary: "main", primary: "page", plain: "hint" } as const;

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = "secondary",
  size = layout.touchTarget,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.base, styles[variant], { width: size, height: size }, style]}
      {...props}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { alignItems: "center", justifyContent: "center", borderRadius: radius.control },
  secondary: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.edge },
  primary: { backgroundColor: colors.main },
  plain: {},
}));
