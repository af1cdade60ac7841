import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { layout, radius } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  /** Shows only the switch, for use beside a field. */
  isLabelHidden?: boolean;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function Toggle({
  label,
  isLabelHidden,
  description,
  icon,
  value,
  onChange,
}: ToggleProps): ReactNode {
  const { colors, tones } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row gap="md" style={styles.row}>
        {icon && <Icon icon={icon} />}
        {!isLabelHidden && (
          <Column fill>
            <Text weight="medium">{label}</Text>
            {description ? (
              <Text variant="small" color="secondary">
                {description}
              </Text>
            ) : null}
          </Column>
        )}
        <View
          style={[styles.track, { backgroundColor: value ? tones.accent.foreground : colors.hint }]}
        >
          <Animated.View style={[styles.thumb, { backgroundColor: colors.page }, thumbStyle]} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touchTarget },
  track: { width: 48, padding: 2, borderRadius: radius.full },
  thumb: { width: 24, height: 24, borderRadius: radius.full },
});
