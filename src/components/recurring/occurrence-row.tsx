import { useTranslation } from 'react-i18next';

import { Badge, Icon, ListRow, type StatusAppearance } from '@/components/design-system';
import { BasketStatusBadge } from '@/components/shop/basket-status-badge';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { isOccurrenceEditable } from '@/lib/basket-schedule';
import { getDayOffset } from '@/lib/dates';
import { getReservedQuantity } from '@/lib/shop-baskets';
import type { Occurrence, OccurrenceStatus } from '@/services/api/generated';

const statusAppearances: Record<Exclude<OccurrenceStatus, 'published'>, StatusAppearance> = {
  scheduled: { icon: 'time-outline', tone: 'primary' },
  skipped: { icon: 'play-skip-forward-outline', tone: 'warning' },
  closed: { icon: 'lock-closed-outline', tone: 'neutral' },
  paused: { icon: 'pause', tone: 'neutral' },
};

export function OccurrenceRow({
  occurrence,
  onPress,
}: {
  occurrence: Occurrence;
  onPress: () => void;
}) {
  const { formatDay } = useFormatters();
  const summary = useOccurrenceSummary(occurrence);
  const isEditable = isOccurrenceEditable(occurrence);

  return (
    <ListRow
      title={formatDay(occurrence.slot.start)}
      subtitle={summary}
      trailing={<OccurrenceBadge occurrence={occurrence} />}
      accessory={isEditable && <Icon name="ellipsis-horizontal" />}
      onPress={isEditable ? onPress : undefined}
    />
  );
}

function OccurrenceBadge({ occurrence: { status, basket } }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  if (status === 'published') return basket && <BasketStatusBadge status={basket.status} />;
  return <Badge {...statusAppearances[status]} label={t(`recurring.statuses.${status}`)} />;
}

function useOccurrenceSummary({ status, basket, quantity, publishesAt, slot }: Occurrence): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow();

  if (basket) {
    return t('shop.offers.reserved', {
      count: getReservedQuantity(basket),
      quantity: basket.quantity,
    });
  }
  if (status !== 'scheduled') return t('recurring.summary.none');
  const values = {
    baskets: t('shop.basketCount', { count: quantity }),
    time: formatTime(publishesAt),
  };
  if (new Date(publishesAt) <= now) return t('recurring.summary.due', values);
  const isPreviousDay = getDayOffset(publishesAt, slot.start) < 0;
  return t(isPreviousDay ? 'recurring.summary.previousDay' : 'recurring.summary.sameDay', values);
}
