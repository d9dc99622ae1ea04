import type { CrashReporter } from '@/services/device/crash-reporter';

export class FakeCrashReporter implements CrashReporter {
  startMonitoring() {}

  reportError(error: Error) {
    console.error(error);
  }
}
