import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { fixedColors } from "core/theme/theme";

const RING_RADII = Array.from({ length: 18 }, (_unused, index) => (index + 1) * 28);

export function Banner({ height }: { height: number }): ReactNode {
  // A browser resolves a repeated id to a gradient on a hidden page, and then paints nothing.
  const gradientId = useId();
  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.4">
            <Stop offset="0" stopColor={fixedColors.bannerStart} />
            <Stop offset="1" stopColor={fixedColors.bannerEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {RING_RADII.map((ringRadius) => (
          <Circle
            key={ringRadius}
            cx="88%"
            cy={20}
            r={ringRadius}
            fill="none"
            stroke={fixedColors.white}
            strokeOpacity={0.16}
          />
        ))}
      </Svg>
    </View>
  );
}
