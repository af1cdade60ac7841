import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
  valueVariant?: "display" | "small";
}

/** A few figures side by side, each above its label. */
export function StatRow({ stats, valueVariant = "display" }: StatRowProps): ReactNode {
  return (
    <Row wrap gap="sm" align="flex-start">
      {stats.map(({ value, label }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Text variant={valueVariant} weight="semibold">
            {value}
          </Text>
          <Text variant="caption" color="hint">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1 } });
