import { getOrInsert } from "@kithline/domain/objects";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { layout, spacing } from "core/theme/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  /** Adds the page's horizontal gutter. */
  gutter?: boolean;
}

const flexStyles = new Map<string, ViewStyle>();

/** Returns one static style per combination, since an inline one is resolved on every render. */
function getFlexStyle({ gap, align, justify }: StackProps): ViewStyle {
  return getOrInsert(flexStyles, `${gap}/${align}/${justify}`, () => {
    const flex = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
    return StyleSheet.create({ flex }).flex;
  });
}

export function Column({
  gap,
  align,
  justify,
  fill,
  gutter,
  style,
  ...props
}: StackProps): ReactNode {
  const flexStyle = getFlexStyle({ gap, align, justify });
  return (
    <View style={[flexStyle, fill && styles.fill, gutter && styles.gutter, style]} {...props} />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Column align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1 },
  gutter: { paddingHorizontal: layout.gutter },
});
