import type { Theme } from '@react-navigation/native';
import { use } from 'react';

import { ColorSchemeContext } from '@/components/design-system';
import { fontFamilies, themeColors, type ColorScheme } from '@/constants/theme';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const colors = themeColors[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.cardBorder,
      notification: colors.unread,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

const themes = { light: createNavigationTheme('light'), dark: createNavigationTheme('dark') };

export function useNavigationTheme(): Theme {
  return themes[use(ColorSchemeContext)];
}
