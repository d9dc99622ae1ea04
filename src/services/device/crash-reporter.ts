import Bugsnag from '@bugsnag/expo';

export type CrashReporter = {
  /** Starts reporting uncaught errors and unhandled rejections. */
  startMonitoring(): void;
  reportError(error: Error): void;
};

function ignoreFailure(operation: () => void): void {
  try {
    operation();
  } catch {
    // A failure of the reporter must never affect the app, and has nowhere to be reported.
  }
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter | undefined {
  if (!apiKey) return undefined;

  // Log and request breadcrumbs are left out because they can contain text that a user typed.
  const startBugsnag = () =>
    Bugsnag.start({ apiKey, logger: null, enabledBreadcrumbTypes: ['error', 'state'] });
  return {
    startMonitoring: () => ignoreFailure(startBugsnag),
    reportError: (error) => ignoreFailure(() => Bugsnag.notify(error)),
  };
}
