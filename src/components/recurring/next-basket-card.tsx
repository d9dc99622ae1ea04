import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, Text } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import type { NextBasket } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

export function NextBasketCard({ nextBasket }: { nextBasket: NextBasket }) {
  const { title, photo, priceCents, publishesAt, slot } = nextBasket;
  const { t } = useTranslation();
  const { formatInlineDay, formatPrice, formatTime, formatTimeWindow } = useFormatters();
  const isDue = new Date(publishesAt) <= useNow();
  const publication = { day: formatInlineDay(publishesAt), time: formatTime(publishesAt) };

  return (
    <Card>
      <ListRow
        icon="alarm-outline"
        title={isDue ? t('recurring.next.due') : t('recurring.next.scheduled', publication)}
        subtitle={t('recurring.next.hint')}
      />
      <Divider />
      <ListRow
        photoUri={resolveServerUrl(photo.cardUrl)}
        photoSize="small"
        title={title}
        subtitle={formatTimeWindow(slot)}
        trailing={
          <Text variant="bodyStrong" color="primary">
            {formatPrice(priceCents)}
          </Text>
        }
      />
    </Card>
  );
}
