import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, SectionHeading } from '@/components/design-system';
import { PartnerOrderRow } from '@/components/pro/partner-order-row';
import type { Order } from '@/services/api/generated';

// A busy day would otherwise push the menu far down.
const COLLAPSED_ROW_COUNT = 5;

export function ReservationList({ orders }: { orders: Order[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOrders = isExpanded ? orders : orders.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <SectionHeading title={t('shop.reservations.title')} />
      <RowGroup>
        {orders.length === 0 && (
          <ListRow
            icon="basket-outline"
            title={t('shop.reservations.emptyTitle')}
            subtitle={t('shop.reservations.emptyMessage')}
          />
        )}
        {visibleOrders.map((order) => (
          <PartnerOrderRow key={order.id} order={order} />
        ))}
        {orders.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="text"
            label={
              isExpanded
                ? t('shop.reservations.showFewer')
                : t('shop.reservations.showAll', { total: orders.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}
