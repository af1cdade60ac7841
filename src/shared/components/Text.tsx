import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { fontFamilies, type ForegroundColor, resolveColor, typography } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";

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
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        styles[align],
        weight && styles[weight],
        colorStyles[color],
        style,
      ]}
      {...props}
    />
  );
}

// Static styles are resolved once. Inline ones would be resolved for every text of every row.
const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  regular: { fontFamily: fontFamilies.regular },
  medium: { fontFamily: fontFamilies.medium },
  semibold: { fontFamily: fontFamilies.semibold },
});

const useColorStyles = createThemedStyles((theme) => {
  const names = Object.keys({ ...theme.colors, ...theme.tones }) as ForegroundColor[];
  return Object.fromEntries(names.map((name) => [name, { color: resolveColor(theme, name) }]));
});
