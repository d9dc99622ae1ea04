import { execFileSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

/** Returns the native files as the config plugins would write them for a release. */
function introspectConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://katouri.example' },
  });
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = introspectConfig();
const { manifest } = android.manifest;

it('associates the iOS app with the domain of the server', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:katouri.example',
  ]);
});

it('has Android verify and open the links to baskets and partners', () => {
  const origin = { 'android:scheme': 'https', 'android:host': 'katouri.example' };

  expect(manifest.application[0].activity[0]['intent-filter']).toContainEqual({
    $: expect.objectContaining({ 'android:autoVerify': 'true' }),
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    category: [
      { $: { 'android:name': 'android.intent.category.BROWSABLE' } },
      { $: { 'android:name': 'android.intent.category.DEFAULT' } },
    ],
    data: [
      { $: { ...origin, 'android:pathPrefix': '/baskets/' } },
      { $: { ...origin, 'android:pathPrefix': '/partners/' } },
    ],
  });
});

it('declares exactly the Android permissions that the app uses', () => {
  const permissions = (manifest['uses-permission'] as ManifestElement[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.READ_CALENDAR',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.VIBRATE',
    'android.permission.WRITE_CALENDAR',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('declares exactly the iOS permissions that the app uses', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription', // From expo-dev-client.
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
