import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

/** Neither method changes a system setting, so they need no permission. Call them in turn. */
export type ScreenBrightness = {
  maximizeBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
};

let previousBrightness: number | undefined;
let lastChange = Promise.resolve();

/** Overlapping changes would read the maximum as `previousBrightness`. */
function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(applyChange, applyChange);
  return lastChange;
}

export const screenBrightness: ScreenBrightness = {
  maximizeBrightness: () =>
    enqueueChange(async () => {
      previousBrightness = await getBrightnessAsync();
      await setBrightnessAsync(1);
    }),

  restoreBrightness: () =>
    enqueueChange(async () => {
      // On Android, setting any value keeps automatic brightness off inside the app.
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else if (previousBrightness !== undefined) await setBrightnessAsync(previousBrightness);
    }),
};
