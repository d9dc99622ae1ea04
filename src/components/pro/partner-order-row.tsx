import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/design-system';
import { OrderStatusBadge } from '@/components/orders/order-status-badge';
import { useFormatters } from '@/hooks/use-formatters';
import { getDayOffset } from '@/lib/dates';
import { formatOrderTitle } from '@/lib/orders';
import type { Order, TimeWindow } from '@/services/api/generated';
import { getServerTime } from '@/services/api/server-clock';
import { resolveServerUrl } from '@/services/api/server-url';

/** An order as its partner sees it. */
export function PartnerOrderRow({ order, onPress }: { order: Order; onPress?: () => void }) {
  const { formatTimeRange, formatTimeWindow } = useFormatters();

  function formatWindow(window: TimeWindow) {
    const isToday = getDayOffset(window.start, getServerTime()) === 0;
    return isToday ? formatTimeRange(window) : formatTimeWindow(window);
  }

  return (
    <ListRow
      photoUri={resolveServerUrl(order.photo.cardUrl)}
      photoSize="small"
      title={formatOrderTitle(order)}
      subtitle={order.customerName}
      detail={order.window && formatWindow(order.window)}
      trailing={<PartnerOrderStatusBadge order={order} />}
      onPress={onPress}
    />
  );
}

export function PartnerOrderStatusBadge({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (order.status === 'paid') {
    return <Badge icon="time-outline" tone="warning" label={t('pro.toHandOver')} />;
  }
  if (order.status === 'requested') {
    return (
      <Badge icon="chatbubble-outline" tone="warning" label={t('farmOrders.badges.toAnswer')} />
    );
  }
  if (order.status === 'collected' || order.status === 'handedOver') {
    const label = t(`orders.statuses.${order.status}`);
    return <Badge icon="checkmark-circle" tone="success" label={label} />;
  }
  return <OrderStatusBadge order={order} />;
}
