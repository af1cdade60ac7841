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

/** A labelled single choice, as chips that wrap. */
export function ChipSelect<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  return (
    <View>
      <FieldLabel label={label} />
      <Row wrap role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ options: { columnGap: spacing.sm } });
