import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, type Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Text } from "./Text";

export function Badge({ label, tone = "neutral" }: { label: string; tone?: Tone }): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="caption" weight="medium" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
});
