import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import { screenBrightness } from './screen-brightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

const { maximizeBrightness, restoreBrightness } = screenBrightness;
let brightness: number;

beforeEach(() => {
  brightness = 0.3;
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(getBrightnessAsync).mockImplementation(async () => brightness);
  jest.mocked(setBrightnessAsync).mockImplementation(async (value) => {
    brightness = value;
  });
});

it('sets the maximum brightness', async () => {
  await maximizeBrightness();

  expect(brightness).toBe(1);
});

it('restores the previous brightness on iOS, also after overlapping calls', async () => {
  await Promise.all([
    maximizeBrightness(),
    restoreBrightness(),
    maximizeBrightness(),
    restoreBrightness(),
  ]);

  expect(brightness).toBe(0.3);
});

it('returns to the system brightness on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await restoreBrightness();

  expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
});

it('applies a change after a failed one', async () => {
  jest.mocked(getBrightnessAsync).mockRejectedValueOnce(new Error('no current activity'));

  await Promise.allSettled([maximizeBrightness(), maximizeBrightness()]);

  expect(brightness).toBe(1);
});
