import Bugsnag from '@bugsnag/expo';

import { createCrashReporter } from './crash-reporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

const crashReporter = createCrashReporter('api-key');
const error = new Error('render failed');

function throwReporterError(): never {
  throw new Error('reporter failed');
}

it('starts Bugsnag with the key', () => {
  crashReporter?.startMonitoring();

  expect(Bugsnag.start).toHaveBeenCalledWith(expect.objectContaining({ apiKey: 'api-key' }));
});

it('sends an error to Bugsnag', () => {
  crashReporter?.reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

it('is absent without a key', () => {
  expect(createCrashReporter('')).toBeUndefined();
});

it('ignores a failure to start', () => {
  jest.mocked(Bugsnag.start).mockImplementationOnce(throwReporterError);

  expect(() => crashReporter?.startMonitoring()).not.toThrow();
});

it('ignores a failure to report', () => {
  jest.mocked(Bugsnag.notify).mockImplementationOnce(throwReporterError);

  expect(() => crashReporter?.reportError(error)).not.toThrow();
});
