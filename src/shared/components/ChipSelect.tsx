import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme/theme";
import { Chip } from "./Chip";
import { FieldLabel } from "./Field";
import { Row } from "./Stack";

export interface SelectOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface SelectProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipGroupProps<Value> extends SelectProps<Value> {
  /** Stretches the chips across the row. */
  fill?: boolean;
}

/** A single choice, as chips that wrap. `label` is for screen readers. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  fill,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          fill={fill}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** A `ChipGroup` under its visible label. */
export function ChipSelect<Value>(props: ChipGroupProps<Value>): ReactNode {
  return (
    <View>
      <FieldLabel label={props.label} />
      <ChipGroup {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ options: { columnGap: spacing.sm } });
