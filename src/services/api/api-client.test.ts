import NetInfo from '@react-native-community/netinfo';
import { AxiosError, type AxiosAdapter } from 'axios';

import { setUpAppState } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import {
  ErrorResponse,
  mockApi,
  mockApiError,
  mockNetworkError,
} from '@/dev/test-utilities/mock-api';
import { expireSession, getSessionToken } from '@/stores/session-store';
import { clearAccountData, startSession } from '@/stores/store-lifecycle';

import { getCurrentUser } from './generated';

const getRejection = () => getCurrentUser().catch((error: unknown) => error);

beforeEach(() => setUpAppState({ user: createUser() }));

it('sends the token as a bearer header', async () => {
  mockApi('GET /me');

  const { config } = await getCurrentUser();

  expect(config.headers.Authorization).toBe('Bearer test-token');
});

it('sets a timeout of 15 seconds', async () => {
  mockApi('GET /me');

  const { config } = await getCurrentUser();

  expect(config.timeout).toBe(15_000);
});

it("rejects with the server's error code", async () => {
  mockApiError('GET /me', 403, { code: 'forbidden' });

  expect(await getRejection()).toMatchObject({ name: 'ApiError', code: 'forbidden' });
});

it("treats a proxy's error page as an internal error", async () => {
  const adapter: AxiosAdapter = async (config) => {
    const response = { config, data: '<h1>502</h1>', headers: {}, status: 502, statusText: '' };
    throw new AxiosError('status 502', undefined, config, undefined, response);
  };

  await expect(getCurrentUser({ adapter })).rejects.toMatchObject({ code: 'internal_error' });
});

it('keeps the token out of the error', async () => {
  mockApiError('GET /me', 500, { code: 'internal_error' });

  expect(JSON.stringify(await getRejection())).not.toContain('test-token');
});

it('expires the session on a 401', async () => {
  mockApiError('GET /me', 401, { code: 'unauthorized' });

  await getRejection();

  expect(getSessionToken()).toBeUndefined();
});

it("keeps a new session when a previous session's request gets a 401", async () => {
  mockApi('GET /me', async () => {
    await startSession({ token: 'new-token', user: createUser() });
    throw new ErrorResponse(401, { code: 'unauthorized' });
  });

  await getRejection();

  expect(getSessionToken()).toBe('new-token');
});

it('rejects a response that arrives after sign-out', async () => {
  mockApi('GET /me', clearAccountData);

  await expect(getCurrentUser()).rejects.toThrow('the user signed out before the response');
});

it('rejects a response that arrives after another user signed in', async () => {
  mockApi('GET /me', () =>
    startSession({ token: 'new-token', user: createUser({ id: 'user-2' }) }),
  );

  await expect(getCurrentUser()).rejects.toThrow('the user signed out before the response');
});

it("accepts a response that arrives after the same user's session expired", async () => {
  mockApi('GET /me', expireSession);

  await expect(getCurrentUser()).resolves.toMatchObject({ status: 200 });
});

it('keeps the session on a network error', async () => {
  mockNetworkError('GET /me');

  await getRejection();

  expect(getSessionToken()).toBe('test-token');
});

it('probes the server after a network error', async () => {
  mockNetworkError('GET /me');

  await getRejection();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
