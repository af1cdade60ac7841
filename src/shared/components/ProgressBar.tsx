import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, type Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";

interface ProgressBarProps {
  label: string;
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = "accent" }: ProgressBarProps): ReactNode {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].foreground }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.full } });
