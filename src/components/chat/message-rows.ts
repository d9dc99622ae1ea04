import { formatIsoDate } from '@/lib/dates';
import type { Message } from '@/services/api/generated';
import type { MessageEntry } from '@/stores/outbox-store';

export type MessageRow = { key: string } & (
  | { type: 'day'; sentAt: string }
  | { type: 'orderCard'; orderId: string }
  | { type: 'text'; message: Message }
  | { type: 'unsent'; entry: MessageEntry }
);

// A time zone conversion is too slow to repeat for a long history on each new message.
const isoDatesByMessage = new WeakMap<Message, string>();

function getIsoDate(message: Message): string {
  const isoDate = isoDatesByMessage.get(message) ?? formatIsoDate(message.sentAt);
  isoDatesByMessage.set(message, isoDate);
  return isoDate;
}

/** Each change of an order appends its card again. */
function removeSupersededCards(messages: Message[]): Message[] {
  const latestCards = new Map(messages.map((message) => [message.orderId, message]));
  return messages.filter(
    (message) => !message.orderId || latestCards.get(message.orderId) === message,
  );
}

/** A row keeps its key, and thus its state, when a text is confirmed or a card moves down. */
function createMessageRow(message: Message): MessageRow {
  const { orderId, senderId, clientId } = message;
  if (orderId) return { key: orderId, type: 'orderCard', orderId };
  return { key: `${senderId}/${clientId}`, type: 'text', message };
}

/** Returns a conversation's rows, newest first. */
export function buildMessageRows(
  messages: Message[],
  unsentEntries: MessageEntry[],
  userId: string | undefined,
): MessageRow[] {
  const rows = new Map<string, MessageRow>();
  function addRow(row: MessageRow) {
    if (!rows.has(row.key)) rows.set(row.key, row);
  }

  for (const message of removeSupersededCards(messages)) {
    addRow({ key: getIsoDate(message), type: 'day', sentAt: message.sentAt });
    addRow(createMessageRow(message));
  }
  // An entry whose acknowledgement was lost has the key of its stored message.
  for (const entry of unsentEntries)
    addRow({ key: `${userId}/${entry.id}`, type: 'unsent', entry });
  return [...rows.values()].reverse();
}
