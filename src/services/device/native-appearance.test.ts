import { Appearance } from 'react-native';

import { nativeAppearance } from './native-appearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the theme %s as the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
