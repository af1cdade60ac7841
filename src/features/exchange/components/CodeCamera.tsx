import { useIsFocused } from "@react-navigation/native";
import { type BarcodeSettings, CameraView } from "expo-camera";
import FlashlightIcon from "lucide-react-native/icons/flashlight";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { fixedColors, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Button } from "shared/components/Button";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useCameraAccess } from "../hooks/use-camera-access";
import { useCodeDecoder } from "../hooks/use-code-decoder";
import { useDistinctScans } from "../hooks/use-distinct-scans";
import { CameraUnavailable } from "./CameraUnavailable";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

interface CodeCameraProps {
  /** Drawn over the top of the camera view. */
  header: ReactNode;
  /** Drawn over the bottom of the camera view, in place of the hint. */
  footer: ReactNode;
  isPaused: boolean;
  onScan: (text: string) => void;
  onOutOfView: ((text: string) => void) | undefined;
  onEnterCode: () => void;
  onChoosePicture: () => void;
}

export function CodeCamera({
  header,
  footer,
  isPaused,
  onScan,
  onOutOfView,
  onEnterCode,
  onChoosePicture,
}: CodeCameraProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleBarcode = useDistinctScans(isPaused || !isFocused, onScan, onOutOfView);
  const decoder = useCodeDecoder();

  if (access === "denied" || hasMountError || decoder.isError) {
    return (
      <Column fill style={styles.background}>
        {header}
        <ScrollView style={styles.fill} contentContainerStyle={styles.scrollContent}>
          <CameraUnavailable
            isDenied={access === "denied"}
            onEnterCode={onEnterCode}
            onChoosePicture={onChoosePicture}
          />
        </ScrollView>
        {footer}
      </Column>
    );
  }
  return (
    <Column fill style={styles.background}>
      {access === "granted" && decoder.isSuccess && isFocused && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={() => setHasMountError(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.header}>{header}</View>
      <Column fill gutter align="center" style={footer ? styles.compactGuide : styles.guide}>
        <View style={styles.viewfinder} />
        {!isPaused && (
          <>
            {!footer && (
              <Text weight="medium" align="center">
                Point at a QR code
              </Text>
            )}
            <Row wrap gap="sm" justify="center">
              <Button
                role="switch"
                aria-checked={isTorchOn}
                size="small"
                variant={isTorchOn ? "primary" : "secondary"}
                icon={FlashlightIcon}
                label="Torch"
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
              <Button
                size="small"
                variant="secondary"
                icon={ImageIcon}
                label="Scan a picture"
                onPress={onChoosePicture}
              />
            </Row>
          </>
        )}
      </Column>
      {footer}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  background: { backgroundColor: colors.page, overflow: "hidden" },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  header: { zIndex: 1 },
  guide: { gap: spacing.xxl, paddingTop: spacing.xxxl },
  compactGuide: { gap: spacing.lg, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  viewfinder: {
    height: 232,
    aspectRatio: 1,
    flexShrink: 1,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: tones.accent.foreground,
    // Dims the camera everywhere else, so that the text over it stays readable.
    boxShadow: `0 0 0 1000px ${fixedColors.scrim}`,
  },
}));
