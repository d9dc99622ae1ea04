import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import { fontFamilies } from '@/constants/theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.serif]: Fraunces_700Bold,
    [fontFamilies.regular]: PlusJakartaSans_400Regular,
    [fontFamilies.semibold]: PlusJakartaSans_600SemiBold,
    [fontFamilies.bold]: PlusJakartaSans_700Bold,
    ...Ionicons.font,
  });
}
