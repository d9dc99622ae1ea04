import * as ExpoLocation from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 4.9, longitude: -52.3 } })),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function setPermissionStatus(status: `${ExpoLocation.PermissionStatus}`) {
  const permission = { status, granted: status === 'granted' };
  jest
    .mocked(ExpoLocation.getForegroundPermissionsAsync)
    .mockResolvedValue(permission as ExpoLocation.LocationPermissionResponse);
}

it('prompts while the permission is undetermined', async () => {
  setPermissionStatus('undetermined');

  await location.requestPermission();

  expect(ExpoLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('does not prompt again after a denial', async () => {
  setPermissionStatus('denied');

  await location.requestPermission();

  expect(ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('measures the position when no recent one is known', async () => {
  setPermissionStatus('granted');

  expect(await location.getPosition()).toEqual({ latitude: 4.9, longitude: -52.3 });
});

it('has no position without permission', async () => {
  setPermissionStatus('denied');

  expect(await location.getPosition()).toBeNull();
});

it('has no position while location is turned off', async () => {
  setPermissionStatus('granted');
  jest.mocked(ExpoLocation.hasServicesEnabledAsync).mockResolvedValueOnce(false);

  expect(await location.getPosition()).toBeNull();
});
