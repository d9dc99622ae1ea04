import type { Message } from '@/services/api/generated';

export const MAX_MESSAGE_LENGTH = 1000;

/** Counts as the server does. `length` would count most emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/**
 * Returns the newest run of consecutive messages in the two lists, oldest first. What precedes a
 * gap is dropped, so that paging back loads the missing messages.
 */
export function mergeMessages(cached: Message[], received: Message[]): Message[] {
  // A cached message keeps its identity, so its bubble does not render again.
  const bySequence = new Map(
    [...received, ...cached].map((message) => [message.sequence, message]),
  );
  const messages = [...bySequence.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
  return messages.slice(messages.findLastIndex(({ sequence }) => !bySequence.has(sequence - 1)));
}
