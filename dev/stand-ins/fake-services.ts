import type { AppServices } from '@/services/app-services';

import { FakeCardTokenizer } from './fake-card-tokenizer';
import { FakeCrashReporter } from './fake-crash-reporter';
import { FakeLocation } from './fake-location';
import { FakeNativeAppearance } from './fake-native-appearance';
import { FakeSecureStorage } from './fake-secure-storage';

/** A stand-in for every service, for the browser preview and for Jest. */
export function createFakeServices() {
  return {
    cardTokenizer: new FakeCardTokenizer(),
    crashReporter: new FakeCrashReporter(),
    location: new FakeLocation(),
    nativeAppearance: new FakeNativeAppearance(),
    secureStorage: new FakeSecureStorage(),
  } satisfies Omit<AppServices, 'serverOrigin'>;
}
