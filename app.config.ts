import type { ExpoConfig } from 'expo/config';

import englishPrompts from './src/locales/en/permission-prompts.json';
import frenchPrompts from './src/locales/fr/permission-prompts.json';

const APPLICATION_ID = 'gf.katouri.app';
/** Each store requires a higher number for every upload. */
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#3D5A40';

// The server lists the same paths in its apple-app-site-association file.
const SHARED_PATH_PREFIXES = ['/baskets/', '/partners/'];
const serverOrigin = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = serverOrigin ? [new URL(serverOrigin).hostname] : [];

const config: ExpoConfig = {
  name: 'Katouri',
  slug: 'katouri',
  version: '0.1.0',
  scheme: 'katouri',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { fr: frenchPrompts, en: englishPrompts },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'fr', ...frenchPrompts.ios },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: SHARED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-background-task',
    ['expo-calendar', { writeOnlyAccess: true, remindersPermission: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
