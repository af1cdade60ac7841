import { View } from "react-native";

// Stands in for expo-camera under Jest. Fire "barcodeScanned" on the view with test id "camera".

export const cameraPermission = { granted: true };

const getPermission = async () => cameraPermission;

export function useCameraPermissions() {
  return [cameraPermission, getPermission, getPermission];
}

export function CameraView(props: object) {
  return <View testID="camera" {...props} />;
}
