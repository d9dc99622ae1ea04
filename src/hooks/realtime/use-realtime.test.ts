import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { setOnline, setUpAppState } from '@/dev/test-utilities/app-state';
import { fakeSockets, getLastSocket } from '@/dev/test-utilities/fake-web-socket';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { activeOrdersKey } from '@/hooks/orders/order-cache';
import { queryClient } from '@/services/api/query-client';
import { getSessionToken } from '@/stores/session-store';
import { clearAccountData } from '@/stores/store-lifecycle';

import { useRealtime } from './use-realtime';

const areOrdersInvalidated = () => queryClient.getQueryState(activeOrdersKey)?.isInvalidated;

beforeEach(() => {
  setUpAppState({ user: createUser() });
  queryClient.setQueryData(activeOrdersKey, []);
  renderHook(useRealtime);
});

it('keeps the token out of the socket URL', () => {
  expect(getLastSocket().url).toBe('wss://katouri.test/api/v1/socket');
});

it('closes the socket on sign-out', async () => {
  await act(clearAccountData);

  expect(getLastSocket().isClosed).toBe(true);
});

it('expires the session when the server rejects its token', async () => {
  await getLastSocket().emitClose(4401);

  expect(getSessionToken()).toBeUndefined();
});

it('keeps the session when the connection is lost', async () => {
  await getLastSocket().emitClose();

  expect(getSessionToken()).toBe('test-token');
});

it('reconnects at once when the network returns', async () => {
  setOnline(false);
  await getLastSocket().emitClose();

  setOnline(true);

  expect(fakeSockets).toHaveLength(2);
});

it('tests the connection when the app returns to the foreground', async () => {
  await getLastSocket().acceptConnection();
  focusManager.setFocused(false);

  focusManager.setFocused(true);

  expect(getLastSocket().listSent('ping')).toHaveLength(1);
});

it('refreshes the orders when one is updated', async () => {
  await getLastSocket().emitEvent('order.updated', {
    orderId: 'order-1',
    area: 'surplus',
    status: 'collected',
  });

  expect(areOrdersInvalidated()).toBe(true);
});

it('refreshes the orders on each connection', async () => {
  await getLastSocket().acceptConnection();

  expect(areOrdersInvalidated()).toBe(true);
});
