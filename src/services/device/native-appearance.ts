import { Appearance } from 'react-native';

import type { ColorScheme } from '@/constants/theme';

export type ThemePreference = ColorScheme | 'system';

export type NativeAppearance = {
  /** Applies `theme` to the views that the system draws: keyboard, pickers and dialogs. */
  setTheme(theme: ThemePreference): void;
};

export const nativeAppearance: NativeAppearance = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
