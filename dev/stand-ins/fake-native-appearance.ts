import type { NativeAppearance, ThemePreference } from '@/services/device/native-appearance';

/** Applies the theme to the browser's scroll bars and form controls. Jest has no `document`. */
export class FakeNativeAppearance implements NativeAppearance {
  setTheme(theme: ThemePreference) {
    const colorScheme = theme === 'system' ? 'light dark' : theme;
    globalThis.document?.documentElement.style.setProperty('color-scheme', colorScheme);
  }
}
