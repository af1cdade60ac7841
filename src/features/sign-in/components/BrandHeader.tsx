import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { fixedColors } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";

const RING_RADII = [48, 72, 96, 119];
const MARK_DOTS = [
  { cx: 19, cy: 15 },
  { cx: 19, cy: 41 },
  { cx: 37, cy: 15 },
  { cx: 37, cy: 41 },
];

export function BrandHeader({ title, message }: { title: string; message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column align="center" gap="sm">
      <View aria-hidden style={styles.artwork}>
        <Svg width={240} height={240} viewBox="-92 -92 240 240">
          {RING_RADII.map((ringRadius, index) => (
            <Circle
              key={ringRadius}
              cx={28}
              cy={28}
              r={ringRadius}
              fill="none"
              stroke={colors.hairline}
              strokeOpacity={1 - index * 0.25}
            />
          ))}
          <Rect width={56} height={56} rx={14} fill={fixedColors.brand} />
          <Path
            d="M19 15v26M37 15 19 30M26 24.5 37 41"
            stroke={fixedColors.white}
            strokeWidth={3.2}
            strokeLinecap="round"
          />
          {MARK_DOTS.map((dot, index) => (
            <Circle key={index} {...dot} r={4} fill={fixedColors.white} />
          ))}
        </Svg>
      </View>
      <Text variant="display" align="center" role="heading">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

// The outer rings run behind the title.
const styles = StyleSheet.create({ artwork: { marginBottom: -76 } });
