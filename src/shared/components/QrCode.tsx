import { create as createQrSymbol } from "qrcode";
import { type ReactNode, useMemo } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import QrCodeSvg from "react-native-qrcode-svg";
import { fixedColors, radius } from "core/theme/theme";

const QUIET_ZONE_MODULES = 4;

interface QrCodeProps {
  label: string;
  value: string;
  /** The outer size, quiet zone included. */
  size: number;
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ label, value, size }: QrCodeProps): ReactNode {
  const moduleCount = useMemo(() => createQrSymbol(value).modules.size, [value]);
  // Whole pixels per module avoid seams between the rows.
  const pixelsPerModule = Math.floor(
    (size * PixelRatio.get()) / (moduleCount + 2 * QUIET_ZONE_MODULES),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.quietZone, { width: size, height: size }]}
    >
      <QrCodeSvg value={value} size={(moduleCount * pixelsPerModule) / PixelRatio.get()} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: fixedColors.white,
  },
});
