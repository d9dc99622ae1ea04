import * as ExpoLocation from 'expo-location';

import type { Coordinates } from '@/lib/distance';

export type LocationService = {
  /** Opens the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  /** Resolves to null without permission or with location turned off. It opens no prompt. */
  getPosition(): Promise<Coordinates | null>;
};

const MAX_POSITION_AGE_MS = 5 * 60_000;

export const location: LocationService = {
  async requestPermission() {
    const { status } = await ExpoLocation.getForegroundPermissionsAsync();
    if (status === 'undetermined') await ExpoLocation.requestForegroundPermissionsAsync();
  },

  async getPosition() {
    const { granted } = await ExpoLocation.getForegroundPermissionsAsync();
    if (!granted || !(await ExpoLocation.hasServicesEnabledAsync())) return null;

    const { coords } =
      (await ExpoLocation.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await ExpoLocation.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
