import CameraOffIcon from "lucide-react-native/icons/camera-off";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "core/services/use-services";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { Column } from "shared/components/Stack";
import { showToast } from "shared/components/Toast";

interface CameraUnavailableProps {
  isDenied: boolean;
  onEnterCode: () => void;
  onChoosePicture: () => void;
}

export function CameraUnavailable({
  isDenied,
  onEnterCode,
  onChoosePicture,
}: CameraUnavailableProps): ReactNode {
  const { externalApps } = useServices();

  async function openSettings(): Promise<void> {
    const isOpened = await externalApps.openSystemSettings();
    if (!isOpened) showToast("Allow the camera in the site settings beside the address bar.");
  }

  return (
    <EmptyState
      icon={CameraOffIcon}
      title={isDenied ? "Camera access is off" : "The camera didn't start"}
      message={
        isDenied
          ? "Kithline uses the camera only to read QR codes. Allow it in settings, or type the code shown under the QR."
          : "Another app may be using it. You can still type the code shown under the QR."
      }
    >
      <Column gap="sm" style={styles.actions}>
        {isDenied && <Button label="Open settings" onPress={openSettings} />}
        <Button variant="secondary" label="Type the code" onPress={onEnterCode} />
        <Button variant="secondary" label="Scan a picture" onPress={onChoosePicture} />
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ actions: { width: 264 } });
