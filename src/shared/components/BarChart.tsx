import type { ReactNode } from "react";
import { View } from "react-native";
import { spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MIN_BAR_HEIGHT = 3;

interface Bar {
  /** Shown under the bar, so only a few characters fit. */
  label: string;
  /** The full name and value, for screen readers. */
  description: string;
  value: number;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The height of the tallest bar. */
  height?: number;
  /** When set, the other bars are dimmed. */
  selectedIndex?: number;
  onSelect?: (index: number) => void;
}

export function BarChart({ bars, height = 64, selectedIndex, onSelect }: BarChartProps): ReactNode {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Row align="flex-end">
      {bars.map(({ label, description, value }, index) => {
        const isSelected = index === selectedIndex;
        const isDimmed = selectedIndex !== undefined && !isSelected;
        const barHeight = MIN_BAR_HEIGHT + (value / maxValue) * (height - MIN_BAR_HEIGHT);
        const textProps = {
          variant: "caption",
          align: "center",
          color: isSelected ? "main" : "hint",
          weight: isSelected ? "semibold" : "regular",
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
        } as const;
        const content = (
          <Column gap="xs">
            <Column justify="flex-end" style={{ minHeight: height + spacing.xl }}>
              {value > 0 && <Text {...textProps}>{formatBarValue(value)}</Text>}
              <View style={[styles.bar, isDimmed && styles.dimmed, { height: barHeight }]} />
            </Column>
            <Text {...textProps}>{label}</Text>
          </Column>
        );
        return onSelect ? (
          <Touchable
            key={index}
            aria-label={description}
            style={styles.column}
            onPress={() => onSelect(index)}
          >
            {content}
          </Touchable>
        ) : (
          <View key={index} accessible role="img" aria-label={description} style={styles.column}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

function formatBarValue(value: number): string {
  return value < 1_000 ? value.toLocaleString() : `${Math.round(value / 1_000)}k`;
}

const useStyles = createThemedStyles(({ tones }) => ({
  column: { flex: 1 },
  bar: { marginHorizontal: 3, borderRadius: spacing.xs, backgroundColor: tones.accent.foreground },
  dimmed: { opacity: 0.32 },
}));
