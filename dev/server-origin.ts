import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the host that serves the app's JavaScript. */
export function getDevServerOrigin(): string {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8080';
  if (Platform.OS !== 'web') {
    return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${port}`;
  }
  // End-to-end tests store their server's origin, because Metro caches a value that it inlines.
  return localStorage.getItem('dev.serverOrigin') ?? `http://${location.hostname}:${port}`;
}
