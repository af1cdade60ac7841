import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import type { SelectProps } from "./ChipSelect";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function PillTabs<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Text variant="small" weight="semibold" color={isSelected ? "accent" : "hint"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  tabs: { flexShrink: 1 },
  touchTarget: { minHeight: layout.touchTarget, justifyContent: "center" },
  pill: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radius.badge },
  selected: { backgroundColor: tones.accent.background },
}));
