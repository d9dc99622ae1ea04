import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { setUpAppState } from '@/dev/test-utilities/app-state';

import { monitorConnectivity } from './connectivity';

function emitReachability(isInternetReachable: boolean | null) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected: true, isInternetReachable } as NetInfoState);
}

beforeEach(() => {
  setUpAppState({ services: { serverOrigin: 'https://katouri.test/' } });
  monitorConnectivity();
});

it('probes our own health endpoint', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://katouri.test/api/v1/health' }),
  );
});

it('is offline when the server is unreachable from a connected phone', () => {
  emitReachability(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays offline during the next probe', () => {
  emitReachability(false);

  emitReachability(null);

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays offline when Android reports internet access before the server answers', () => {
  emitReachability(false);

  emitReachability(true);

  expect(onlineManager.isOnline()).toBe(false);
});

it('is online once the health endpoint answers', async () => {
  emitReachability(false);
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  await configuration?.reachabilityTest?.({ ok: true } as Response);

  expect(onlineManager.isOnline()).toBe(true);
});
