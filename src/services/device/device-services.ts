import { backButton } from './back-button';
import { backgroundTask } from './background-task';
import { calendar } from './calendar';
import { dateTimePicker } from './date-time-picker';
import { location } from './location';
import { nativeAppearance } from './native-appearance';
import { photoPicker } from './photo-picker';
import { qrScanner } from './qr-scanner';
import { screenBrightness } from './screen-brightness';
import { secureStorage } from './secure-storage';
import { shareSheet } from './share-sheet';
import { systemNotifications } from './system-notifications';

/** The phone's adapters that need no key. The dev entry point also uses them on a phone. */
export const deviceServices = {
  backButton,
  backgroundTask,
  calendar,
  dateTimePicker,
  location,
  nativeAppearance,
  photoPicker,
  qrScanner,
  screenBrightness,
  secureStorage,
  shareSheet,
  systemNotifications,
};

export type DeviceServices = typeof deviceServices;
