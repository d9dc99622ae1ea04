import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { themeColors, type ColorScheme, type ThemeColors } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeColors(): ThemeColors {
  return themeColors[use(ColorSchemeContext)];
}

/** Builds one style sheet per color scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themeColors.light)),
    dark: StyleSheet.create(buildStyles(themeColors.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
