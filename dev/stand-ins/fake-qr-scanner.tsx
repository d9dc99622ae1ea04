import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { themeColors } from '@/constants/theme';
import type { Permission } from '@/services/device/permission';
import type { QrPreviewProps, QrScanner } from '@/services/device/qr-scanner';

const SCAN_EVENT = 'fakeQrScan';

/** Simulates one camera frame that shows a QR code containing `text`. */
export function emitScanEvent(text: string): void {
  DeviceEventEmitter.emit(SCAN_EVENT, text);
}

function FakePreview({ onScan }: QrPreviewProps) {
  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(SCAN_EVENT, onScan);
    return () => subscription.remove();
  }, [onScan]);

  const { panel, primaryTint } = themeColors.dark;
  return <LinearGradient colors={[panel, primaryTint]} style={StyleSheet.absoluteFill} />;
}

export class FakeQrScanner implements QrScanner {
  readonly Preview = FakePreview;

  constructor(private permission: Permission = 'granted') {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'requestable') this.permission = 'granted';
  }
}
