import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { toPermission, type PermissionSource } from './permission';

export type QrPreviewProps = {
  /** Fires for every frame that shows a QR code. */
  onScan: (text: string) => void;
};

export type QrScanner = PermissionSource & {
  /** The camera's picture, which fills its parent. */
  Preview: ComponentType<QrPreviewProps>;
};

function CameraPreview({ onScan }: QrPreviewProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const qrScanner: QrScanner = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),

  async requestPermission() {
    await Camera.requestCameraPermissionsAsync();
  },

  Preview: CameraPreview,
};
