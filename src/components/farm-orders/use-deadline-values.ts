import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/services/api/generated';

/** The `day` and `time` of an order's deadline, for a sentence. They are empty without one. */
export function useDeadlineValues({ expiresAt }: Order) {
  const { formatInlineDay, formatTime } = useFormatters();
  if (!expiresAt) return { day: '', time: '' };
  return { day: formatInlineDay(expiresAt), time: formatTime(expiresAt) };
}
