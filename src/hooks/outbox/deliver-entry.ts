import { sendMessage, type DeliveryResult } from '@/services/realtime/send-message';
import type { OutboxEntry } from '@/stores/outbox-store';

/** Reports every failure as a result, and never rejects. */
export function deliverEntry(entry: OutboxEntry): Promise<DeliveryResult> {
  switch (entry.kind) {
    case 'message':
      return sendMessage({
        clientId: entry.id,
        conversationId: entry.conversationId,
        body: entry.body,
      });
  }
}
