import { useTranslation } from 'react-i18next';

import { Card, ListRow, Text } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { formatItemLabel } from '@/lib/orders';
import type { PayoutItem } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

export function PayoutItemCard({ item }: { item: PayoutItem }) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormatters();

  function describeRefund() {
    if (item.kind === 'deduction') return t('payouts.items.deduction');
    if (item.refundCents === 0) return undefined;
    const amounts = { sale: formatPrice(item.saleCents), refund: formatPrice(item.refundCents) };
    return t('payouts.items.refundedSale', amounts);
  }

  return (
    <Card accessible>
      <ListRow
        photoUri={resolveServerUrl(item.photo.cardUrl)}
        photoSize="small"
        title={item.basketCount ? formatItemLabel(item.basketCount, item.title) : item.title}
        subtitle={formatDay(item.occurredAt)}
        detail={describeRefund()}
        trailing={
          <Text variant="smallStrong" color={item.amountCents < 0 ? 'danger' : 'text'}>
            {formatPrice(item.amountCents)}
          </Text>
        }
      />
    </Card>
  );
}
