import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing, type Tone } from "core/theme/theme";
import { IconBadge } from "./IconBadge";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface IconChoiceRowProps<Value extends string> {
  values: readonly Value[];
  displays: Record<Value, { label: string; icon: LucideIcon; tone: Tone }>;
  disabled: boolean;
  onChoose: (value: Value) => void;
}

/** Round icons with captions, each of which acts in one tap. */
export function IconChoiceRow<Value extends string>({
  values,
  displays,
  disabled,
  onChoose,
}: IconChoiceRowProps<Value>): ReactNode {
  return (
    <Row wrap align="flex-start">
      {values.map((value) => (
        <Touchable
          key={value}
          disabled={disabled}
          style={styles.choice}
          onPress={() => onChoose(value)}
        >
          <IconBadge icon={displays[value].icon} tone={displays[value].tone} size={48} />
          <Text variant="caption" weight="medium">
            {displays[value].label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, alignItems: "center", gap: spacing.xs },
});
