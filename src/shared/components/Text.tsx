import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { fontFamilies, type ForegroundColor, resolveColor, typography } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ForegroundColor;
  /** Defaults to left, so that a right-to-left name stays beside its avatar. */
  align?: "left" | "center" | "right";
}

export function Text({
  variant = "body",
  weight,
  color = "main",
  align = "left",
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: resolveColor(theme, color), textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
