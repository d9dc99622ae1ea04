import type { ScreenBrightness } from '@/services/device/screen-brightness';

/** Only records the state, because a browser cannot change the brightness. */
export class FakeScreenBrightness implements ScreenBrightness {
  isMaximized = false;

  async maximizeBrightness() {
    this.isMaximized = true;
  }

  async restoreBrightness() {
    this.isMaximized = false;
  }
}
