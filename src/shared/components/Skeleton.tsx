import { type ReactNode, useEffect } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radius, spacing } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Column, Row } from "./Stack";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

export function Skeleton({ width = "100%", height }: SkeletonProps): ReactNode {
  const backgroundColor = useTheme().colors.hairline;
  const opacity = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);
  return <Animated.View style={[styles.block, { width, height, backgroundColor }, pulseStyle]} />;
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_unused, index) => (
        <Row key={index} gutter gap="md" style={styles.row}>
          <Skeleton width={40} height={40} />
          <Column fill gap="sm">
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={12} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.control },
  row: { paddingVertical: spacing.md },
});
