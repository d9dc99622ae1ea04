import type { ErrorBody, MessageInput } from '@/services/api/generated';

import { realtimeClient } from './realtime-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** An `unconfirmed` operation may have been applied. Sending it again is safe. */
export type DeliveryResult =
  { status: 'delivered' | 'unconfirmed' } | { status: 'rejected'; error: ErrorBody };

/** Resolves when the server has stored or rejected the message, or when the connection ends. */
export function sendMessage(input: MessageInput): Promise<DeliveryResult> {
  const connection = realtimeClient.getReadyConnection();
  if (!connection) return Promise.resolve({ status: 'unconfirmed' });

  return new Promise((resolve) => {
    const timer = setTimeout(() => connection.close(), ACKNOWLEDGEMENT_TIMEOUT_MS);
    const unsubscribeFunctions = [
      realtimeClient.subscribe('message.new', ({ clientId }) => {
        if (clientId === input.clientId) finishDelivery({ status: 'delivered' });
      }),
      realtimeClient.subscribe('message.rejected', ({ clientId, error }) => {
        if (clientId === input.clientId) finishDelivery({ status: 'rejected', error });
      }),
      realtimeClient.subscribe('closed', () => finishDelivery({ status: 'unconfirmed' })),
    ];

    function finishDelivery(result: DeliveryResult) {
      clearTimeout(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      resolve(result);
    }

    connection.sendEvent('message.send', input);
  });
}
