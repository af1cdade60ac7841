import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type BarcodeSettings, CameraView } from "expo-camera";
import FlashlightIcon from "lucide-react-native/icons/flashlight";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "core/services/use-services";
import { fixedColors, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { IconButton } from "shared/components/IconButton";
import { Column } from "shared/components/Stack";
import { useCameraAccess } from "../hooks/use-camera-access";
import { useDistinctScans } from "../hooks/use-distinct-scans";
import { CameraUnavailable } from "./CameraUnavailable";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

interface CodeCameraProps {
  /** Drawn over the top of the camera view. */
  header: ReactNode;
  isPaused: boolean;
  onScan: (text: string) => void;
  onEnterCode: () => void;
}

export function CodeCamera({ header, isPaused, onScan, onEnterCode }: CodeCameraProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleBarcode = useDistinctScans(isPaused, onScan);
  const decoder = useQuery({
    queryKey: ["codeDecoder"],
    queryFn: () => services.prepareCodeDecoder().then(() => true),
    staleTime: Infinity,
  });

  if (access === "denied" || hasMountError || decoder.isError) {
    return (
      <Column fill style={styles.background}>
        {header}
        <CameraUnavailable isDenied={access === "denied"} onEnterCode={onEnterCode} />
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
      <Column align="center" gap="xxl" style={styles.guide}>
        <View style={styles.viewfinder} />
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          variant={isTorchOn ? "primary" : "secondary"}
          icon={FlashlightIcon}
          label="Torch"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  background: { backgroundColor: colors.page, overflow: "hidden" },
  header: { backgroundColor: fixedColors.scrim },
  guide: { paddingTop: spacing.xxxl },
  viewfinder: {
    width: 232,
    height: 232,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: tones.accent.foreground,
  },
}));
