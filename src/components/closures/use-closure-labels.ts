import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { addCalendarDays, parseLocalDateTime } from '@/lib/dates';
import type { ClosedDays } from '@/services/api/generated';

export function useClosureLabels({ firstDay, lastDay }: ClosedDays) {
  const { t } = useTranslation();
  const { formatDate, formatInlineDay } = useFormatters();
  const now = useNow();
  const start = parseLocalDateTime(firstDay);
  const lastDayStart = parseLocalDateTime(lastDay);
  const end = addCalendarDays(lastDayStart, 1);
  const days = { firstDay: formatDate(start), lastDay: formatDate(lastDayStart) };

  return {
    rangeLabel: t(firstDay === lastDay ? 'closures.singleDay' : 'closures.range', days),
    reopeningLabel: t('closures.reopening', { day: formatInlineDay(end) }),
    hasStarted: start <= now,
    hasEnded: end <= now,
  };
}
