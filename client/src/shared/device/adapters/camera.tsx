import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { ComponentType } from 'react';
import { Linking, StyleSheet } from 'react-native';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onMountError: () => void;
}

export interface Camera {
  /** Reads the permission without showing the system's prompt. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** The back camera's picture, which fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}

function QrScanner({ isTorchOn, onScan, onMountError }: QrScannerProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openPermissionSettings: () => Linking.openSettings(),
  QrScanner,
};
