import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

/** Only the system settings can change `blocked`. */
export type CameraPermission = 'granted' | 'requestable' | 'blocked';

export type QrPreviewProps = {
  /** Fires for every frame that shows a QR code. */
  onScan: (text: string) => void;
};

export type QrScanner = {
  /** Opens no prompt. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<void>;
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
  async getPermission() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },

  async requestPermission() {
    await Camera.requestCameraPermissionsAsync();
  },

  Preview: CameraPreview,
};
