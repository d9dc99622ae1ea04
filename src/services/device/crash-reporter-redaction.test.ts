import { createCrashReporter } from './crash-reporter';

const mockSendReport = jest.fn<void, [payload: string]>();

// Bugsnag builds and serializes the report. Only its delivery is replaced.
jest.mock('@bugsnag/delivery-expo', () => (client: { _config: { redactedKeys: string[] } }) => {
  const serializers = jest.requireActual('@bugsnag/core/lib/json-payload');
  return {
    sendSession: jest.fn(),
    sendEvent: (report: unknown) =>
      mockSendReport(serializers.event(report, client._config.redactedKeys)),
  };
});

const crashReporter = createCrashReporter('0123456789abcdef0123456789abcdef');

function captureReport(error: unknown): string | undefined {
  mockSendReport.mockClear();
  crashReporter?.reportError(error as Error);
  return mockSendReport.mock.lastCall?.[0];
}

beforeAll(() => crashReporter?.startMonitoring());

it.each([
  ['a token', 'Bearer eyJhbGciOi.eyJzdWIi.c2ln-_x failed', 'Bearer [redacted] failed'],
  ['a password', 'bad body {"password":"secret', 'bad body [redacted]'],
  ['a code', 'cannot draw 042 917', 'cannot draw [redacted]'],
  ['an IBAN', 'bad value FR14 2004 1010 0505 0001 3M02 606', 'bad value [redacted]'],
  ['a message', 'cannot render "Je passe à 18 h"', 'cannot render [redacted]'],
  ['a message in single quotes', "can't render 'J'arrive' here", "can't render [redacted] here"],
  ['a password in backticks', 'bad value `secret`', 'bad value [redacted]'],
  ['an email address', 'cannot open mailto:aline@example.com', 'cannot open mailto:[redacted]'],
])('redacts %s in an error message', (_name, message, expectedMessage) => {
  expect(captureReport(new Error(message))).toContain(`"errorMessage":"${expectedMessage}"`);
});

it.each([
  ['an error', new Error('bad value "Awara"')],
  ['the cause of an error', new Error('save failed', { cause: new Error('bad value "Awara"') })],
  ['a cause that is not an error', new Error('save failed', { cause: { body: 'Awara' } })],
  ['a thrown value that is not an error', { body: 'Awara' }],
])('keeps the text of %s out of the whole report', (_name, error) => {
  expect(captureReport(error)).not.toContain('Awara');
});

it('keeps an ID in an error message', () => {
  const message = 'pay order 01234567-b621-791a-9be4-761820735000: no cardTokenizer';

  expect(captureReport(new Error(message))).toContain(message);
});
