import { location } from './location';
import { nativeAppearance } from './native-appearance';
import { secureStorage } from './secure-storage';

/** The phone's adapters that need no key. The dev entry point also uses them on a phone. */
export const deviceServices = {
  location,
  nativeAppearance,
  secureStorage,
};

export type DeviceServices = typeof deviceServices;
