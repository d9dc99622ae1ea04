import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/components/design-system';
import { themeColors } from '@/constants/theme';
import { getAppServices } from '@/services/app-services';
import { usePreferencesStore } from '@/stores/preferences-store';

export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => getAppServices().nativeAppearance.setTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(themeColors[colorScheme].page);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
