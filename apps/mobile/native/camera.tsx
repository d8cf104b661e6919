import type {
  CameraPreviewProps,
  CameraService,
} from "@neerbhoomi/app/src/services/platform/camera";
import { Camera, CameraView } from "expo-camera";

function Preview({ size, onError }: CameraPreviewProps) {
  // The ratio property is left out: with it, Android fits the picture instead of cropping it.
  return <CameraView facing="back" onMountError={onError} style={size} />;
}

export const camera: CameraService = {
  async requestAccess() {
    const permission = await Camera.requestCameraPermissionsAsync();
    if (permission.granted) return "granted";
    return permission.canAskAgain ? "denied" : "blocked";
  },
  Preview,
};
