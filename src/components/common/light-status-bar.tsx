import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useIsOnline } from '@/hooks/use-is-online';

/** For a screen with a dark top edge. Offline, the banner is behind the status bar instead. */
export function LightStatusBar() {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return isFocused && isOnline ? <StatusBar style="light" /> : null;
}
