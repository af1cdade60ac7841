import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { type ForegroundColor, resolveColor } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ForegroundColor;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = "main",
}: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={resolveColor(theme, color)} strokeWidth={1.8} />
    </View>
  );
});
