import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';

import { setUpAppState } from '@/dev/test-utilities/app-state';
import { getLastSocket } from '@/dev/test-utilities/fake-web-socket';
import { createMessage } from '@/dev/test-utilities/fixtures/chat';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { useRealtime } from '@/hooks/realtime/use-realtime';
import { realtimeClient } from '@/services/realtime/realtime-client';
import { addOutboxEntry, useOutboxStore } from '@/stores/outbox-store';
import {
  clearAccountData,
  resetStore,
  restoreStores,
  startSession,
} from '@/stores/store-lifecycle';

const listSentMessages = () => getLastSocket().listSent('message.send');
const listSentBodies = () => listSentMessages().map(({ body }) => body);

function queueMessages(...bodies: string[]) {
  for (const body of bodies) {
    addOutboxEntry({ kind: 'message', conversationId: 'conversation-1', body });
  }
}

function acknowledgeLastMessage() {
  return getLastSocket().emitEvent('message.new', createMessage(1, listSentMessages().at(-1)));
}

beforeEach(() => {
  setUpAppState({ user: createUser() });
  renderHook(useRealtime);
});

it('sends no entry before the previous one is acknowledged', async () => {
  await getLastSocket().acceptConnection();

  queueMessages('A', 'B');

  expect(listSentBodies()).toEqual(['A']);
});

it('sends the entries queued offline in order', async () => {
  await act(async () => queueMessages('A', 'B', 'C'));

  await getLastSocket().acceptConnection();
  await acknowledgeLastMessage();
  await acknowledgeLastMessage();

  expect(listSentBodies()).toEqual(['A', 'B', 'C']);
});

it('removes an acknowledged entry', async () => {
  await getLastSocket().acceptConnection();
  queueMessages('A');

  await acknowledgeLastMessage();

  expect(useOutboxStore.getState().entries).toEqual([]);
});

it('resends with the same client ID when the socket drops before the acknowledgement', async () => {
  await getLastSocket().acceptConnection();
  queueMessages('A');
  const [firstAttempt] = listSentMessages();

  await getLastSocket().emitClose();
  realtimeClient.checkConnection();
  await getLastSocket().acceptConnection();

  expect(listSentMessages()).toEqual([firstAttempt]);
});

it('continues after a rejected entry', async () => {
  await getLastSocket().acceptConnection();
  queueMessages('A', 'B');

  await getLastSocket().emitEvent('message.rejected', {
    clientId: listSentMessages()[0]!.clientId,
    error: { code: 'not_found', message: '' },
  });

  expect(listSentBodies()).toEqual(['A', 'B']);
});

it('sends an entry that was saved before a restart', async () => {
  queueMessages('A');
  const savedOutbox = await AsyncStorage.getItem('outbox');
  resetStore(useOutboxStore);
  await AsyncStorage.setItem('outbox', String(savedOutbox));

  await act(restoreStores);
  await getLastSocket().acceptConnection();

  expect(listSentBodies()).toEqual(['A']);
});

it("sends nothing of a signed-out user's for the next user", async () => {
  queueMessages('A');

  await act(clearAccountData);
  await act(() => startSession({ token: 'token-2', user: createUser({ id: 'user-2' }) }));
  await getLastSocket().acceptConnection();

  expect(listSentBodies()).toEqual([]);
});
