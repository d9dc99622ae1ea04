import Bugsnag, { type Event } from '@bugsnag/expo';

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

// Libraries and native modules quote their input in error messages.
const sensitivePatterns = [
  /\{[\s\S]*/g, // A serialized object, which may be truncated.
  /"[^"]*"|`[^`]*`/g,
  /(?<!\w)'[\s\S]*?'(?!\w)/g, // Single quotes, around text that may hold apostrophes.
  /eyJ[\w.-]+/g, // A session token.
  /\b[a-z]{2}\d{2}(?: ?[a-z\d]){11,30}/gi, // An IBAN.
  /(?<![\w-])\d(?: ?\d){5,}(?![\w-])/g, // A code, or a card or phone number, but no part of a UUID.
  /[\w.+-]+@[\w-]+\.[\w.-]+/g,
];

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    for (const pattern of sensitivePatterns) {
      error.errorMessage = error.errorMessage.replace(pattern, '[redacted]');
    }
  }
  event.clearMetadata('error cause');
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter | undefined {
  if (!apiKey) return undefined;

  // Log and request breadcrumbs are left out because they can contain text that a user typed.
  const startBugsnag = () =>
    Bugsnag.start({
      apiKey,
      logger: null,
      enabledBreadcrumbTypes: ['error', 'state'],
      // Under this key Bugsnag attaches a whole thrown value that is not an Error.
      redactedKeys: ['non-error parameter'],
      onError: redactEvent,
    });
  return {
    startMonitoring: () => ignoreFailure(startBugsnag),
    reportError: (error) => ignoreFailure(() => Bugsnag.notify(error)),
  };
}
