import { Camera, CameraView, scanFromURLAsync } from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CameraPreviewProps, Scanner } from "../types/device";

function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={(result) => onScan(result.data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scanner: Scanner = {
  CameraPreview,
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? "granted" : "denied";
  },
  async scanImage(uri) {
    const results = await scanFromURLAsync(uri, ["qr"]);
    return results.map((result) => result.data);
  },
};
