import { answerFarmRequest, completeFarmOrder } from '@/services/api/generated';
import { sendMessage, type DeliveryResult } from '@/services/realtime/send-message';
import type { OutboxEntry } from '@/stores/outbox-store';

import { deliverOrderChange } from './deliver-order-change';

/** Reports every failure as a result, and never rejects. */
export function deliverEntry(entry: OutboxEntry): Promise<DeliveryResult> {
  switch (entry.kind) {
    case 'message':
      return sendMessage({
        clientId: entry.id,
        conversationId: entry.conversationId,
        body: entry.body,
      });
    case 'farmAnswer':
      return deliverOrderChange(
        answerFarmRequest({
          path: { orderId: entry.orderId },
          body: { ...entry.answer, clientId: entry.id },
        }),
      );
    case 'farmCompletion':
      return deliverOrderChange(
        completeFarmOrder({ path: { orderId: entry.orderId }, body: { clientId: entry.id } }),
      );
  }
}
