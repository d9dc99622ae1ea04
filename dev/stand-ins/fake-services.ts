import type { AppServices } from '@/services/app-services';

import { FakeBackButton } from './fake-back-button';
import { FakeBackgroundTask } from './fake-background-task';
import { FakeCalendar } from './fake-calendar';
import { FakeCardTokenizer } from './fake-card-tokenizer';
import { FakeCrashReporter } from './fake-crash-reporter';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeLocation } from './fake-location';
import { FakeNativeAppearance } from './fake-native-appearance';
import { FakePhotoPicker } from './fake-photo-picker';
import { FakeQrScanner } from './fake-qr-scanner';
import { FakeScreenBrightness } from './fake-screen-brightness';
import { FakeSecureStorage } from './fake-secure-storage';
import { FakeShareSheet } from './fake-share-sheet';
import { FakeSystemNotifications } from './fake-system-notifications';
import { FakeMap } from './map/fake-map';

/** A stand-in for every service, for the browser preview and for Jest. */
export function createFakeServices() {
  return {
    backButton: new FakeBackButton(),
    backgroundTask: new FakeBackgroundTask(),
    calendar: new FakeCalendar(),
    cardTokenizer: new FakeCardTokenizer(),
    crashReporter: new FakeCrashReporter(),
    dateTimePicker: new FakeDateTimePicker(),
    location: new FakeLocation(),
    map: new FakeMap(),
    nativeAppearance: new FakeNativeAppearance(),
    photoPicker: new FakePhotoPicker(),
    qrScanner: new FakeQrScanner(),
    screenBrightness: new FakeScreenBrightness(),
    secureStorage: new FakeSecureStorage(),
    shareSheet: new FakeShareSheet(),
    systemNotifications: new FakeSystemNotifications(),
  } satisfies Omit<AppServices, 'serverOrigin'>;
}
