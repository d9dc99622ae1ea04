import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';

import { qrScanner } from './qr-scanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await qrScanner.getPermission()).toBe(expectedPermission);
});

it('reports the text of a scanned QR code', () => {
  const onScan = jest.fn();
  render(<qrScanner.Preview onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { data: '482913' });

  expect(onScan).toHaveBeenCalledWith('482913');
});
