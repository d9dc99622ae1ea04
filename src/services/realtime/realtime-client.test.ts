import { fakeSockets, getLastSocket } from '@/dev/test-utilities/fake-web-socket';

import { realtimeClient } from './realtime-client';
import { sendMessage } from './send-message';

beforeEach(() => {
  jest.useFakeTimers();
  realtimeClient.start({ url: 'wss://katouri.test/socket', token: 'test-token' });
});

afterEach(() => {
  realtimeClient.stop();
  jest.useRealTimers();
});

it('sends the token in the first frame', async () => {
  await getLastSocket().acceptConnection();

  expect(getLastSocket().sentEvents).toEqual([
    { type: 'authenticate', data: { token: 'test-token' } },
  ]);
});

it('reconnects within a second of losing the connection', async () => {
  await getLastSocket().emitClose();

  jest.advanceTimersByTime(1000);

  expect(fakeSockets).toHaveLength(2);
});

it('waits longer after a second failure', async () => {
  await getLastSocket().emitClose();
  jest.advanceTimersByTime(1000);
  await getLastSocket().emitClose();

  jest.advanceTimersByTime(999);

  expect(fakeSockets).toHaveLength(2);
});

it('closes a connection that is not ready within 15 seconds', () => {
  jest.advanceTimersByTime(15_000);

  expect(getLastSocket().isClosed).toBe(true);
});

it('pings after 25 seconds without an event', async () => {
  await getLastSocket().acceptConnection();

  jest.advanceTimersByTime(25_000);

  expect(getLastSocket().listSent('ping')).toHaveLength(1);
});

it('closes a connection that does not answer a ping', async () => {
  await getLastSocket().acceptConnection();

  jest.advanceTimersByTime(40_000);

  expect(getLastSocket().isClosed).toBe(true);
});

it('keeps a connection that answers a ping', async () => {
  await getLastSocket().acceptConnection();
  jest.advanceTimersByTime(25_000);
  await getLastSocket().emitEvent('pong', {});

  jest.advanceTimersByTime(15_000);

  expect(getLastSocket().isClosed).toBe(false);
});

it('closes a connection that does not acknowledge a message', async () => {
  await getLastSocket().acceptConnection();
  const result = sendMessage({ conversationId: 'conversation-1', clientId: 'client-1', body: 'A' });

  jest.advanceTimersByTime(15_000);

  expect(await result).toEqual({ status: 'unconfirmed' });
  expect(getLastSocket().isClosed).toBe(true);
});

it('does not reconnect with a rejected token', async () => {
  await getLastSocket().emitClose(4401);

  jest.advanceTimersByTime(60_000);

  expect(fakeSockets).toHaveLength(1);
});

it('does not reconnect after stop', () => {
  realtimeClient.stop();

  jest.advanceTimersByTime(60_000);

  expect(fakeSockets).toHaveLength(1);
});
