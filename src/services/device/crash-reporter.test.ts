import Bugsnag from '@bugsnag/expo';

import { startCrashReporter } from './crash-reporter';

const mockNotify = jest.fn();
jest.mock('@bugsnag/expo', () => ({ start: jest.fn(() => ({ notify: mockNotify })) }));

const error = new Error('render failed');

function throwReporterError(): never {
  throw new Error('reporter failed');
}

it('sends an error to Bugsnag', () => {
  startCrashReporter('api-key')?.reportError(error);

  expect(mockNotify).toHaveBeenCalledWith(error);
});

it('does not start without a key', () => {
  startCrashReporter('');

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

it('ignores a failure to start', () => {
  jest.mocked(Bugsnag.start).mockImplementationOnce(throwReporterError);

  expect(startCrashReporter('api-key')).toBeUndefined();
});

it('ignores a failure to report', () => {
  mockNotify.mockImplementationOnce(throwReporterError);

  expect(() => startCrashReporter('api-key')?.reportError(error)).not.toThrow();
});
