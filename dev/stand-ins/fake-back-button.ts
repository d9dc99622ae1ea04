import type { BackButton } from '@/services/device/back-button';

export class FakeBackButton implements BackButton {
  private interceptors: (() => void)[] = [];

  interceptPresses(onPress: () => void) {
    this.interceptors.push(onPress);
    return () => {
      this.interceptors = this.interceptors.filter((interceptor) => interceptor !== onPress);
    };
  }

  /** As on Android, only the latest interceptor receives the press. */
  emitPress() {
    this.interceptors.at(-1)?.();
  }
}
