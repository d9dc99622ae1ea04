import { calculateBackoffMs } from '@/lib/backoff';
import { realtimeClient } from '@/services/realtime/realtime-client';
import { removeOutboxEntry, setOutboxRejection, useOutboxStore } from '@/stores/outbox-store';

import { deliverEntry } from './deliver-entry';

/**
 * Delivers the outbox one entry at a time, so that the server applies the entries in order.
 * Returns the function that stops it.
 */
export function startOutboxSender(): () => void {
  let isStopped = false;
  let isSending = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextEntry(): Promise<void> {
    const entry = useOutboxStore.getState().entries.find(({ rejection }) => !rejection);
    if (!entry || isSending) return;
    clearTimeout(retryTimer);
    isSending = true;
    const result = await deliverEntry(entry);
    isSending = false;
    if (isStopped) return;

    if (result.status === 'unconfirmed') {
      retryTimer = setTimeout(sendNextEntry, calculateBackoffMs(retryCount++));
      return;
    }
    retryCount = 0;
    // Either change of the store starts the next entry.
    if (result.status === 'rejected') setOutboxRejection(entry.id, result.error);
    else removeOutboxEntry(entry.id);
  }

  const unsubscribeFromOutbox = useOutboxStore.subscribe(sendNextEntry);
  const unsubscribeFromSocket = realtimeClient.subscribe('ready', sendNextEntry);
  void sendNextEntry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromOutbox();
    unsubscribeFromSocket();
  };
}
