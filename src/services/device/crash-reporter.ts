import Bugsnag from '@bugsnag/expo';

export type CrashReporter = {
  reportError(error: Error): void;
};

/** A failure of the reporter must never affect the app, and has nowhere to be reported. */
function ignoreFailure<Result>(operation: () => Result): Result | undefined {
  try {
    return operation();
  } catch {
    return undefined;
  }
}

/** Starts Bugsnag, which also reports uncaught errors and unhandled rejections. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter | undefined {
  if (!apiKey) return undefined;

  const client = ignoreFailure(() =>
    // Log and request breadcrumbs are left out because they can contain text that a user typed.
    Bugsnag.start({ apiKey, logger: null, enabledBreadcrumbTypes: ['error', 'state'] }),
  );
  return client && { reportError: (error) => ignoreFailure(() => client.notify(error)) };
}
