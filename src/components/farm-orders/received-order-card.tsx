import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Chevron, ListRow, Text } from '@/components/design-system';
import { OrderCardFooter } from '@/components/orders/order-card-footer';
import { useFormatters } from '@/hooks/use-formatters';
import { formatHandoverTitle, type FarmOrder } from '@/lib/farm-orders';
import { resolveServerUrl } from '@/services/api/server-url';

import { FarmerStatusBadge } from './unsent-change';
import { useDeadlineValues } from './use-deadline-values';

/** A farm order in one of its farmer's lists. It opens the order's conversation. */
export function ReceivedOrderCard({ order }: { order: FarmOrder }) {
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const scheduleLabel = useScheduleLabel(order);
  const { conversationId } = order.farm;

  return (
    <Card
      onPress={() => navigation.navigate('Conversation', { conversationId, orderId: order.id })}
    >
      <ListRow
        photoUri={resolveServerUrl(order.photo.cardUrl)}
        photoSize="large"
        title={order.customerName}
        subtitle={order.title}
        detail={scheduleLabel}
        accessory={<Chevron />}
      />
      <OrderCardFooter>
        <FarmerStatusBadge order={order} />
        <Text variant="bodyStrong">{formatPrice(order.quote.subtotalCents)}</Text>
      </OrderCardFooter>
    </Card>
  );
}

/** The deadline of an unpaid order, the handover of a paid one, or else the order's date. */
function useScheduleLabel(order: FarmOrder): string {
  const { t } = useTranslation();
  const { formatDate, formatTimeWindow } = useFormatters();
  const deadline = useDeadlineValues(order);
  const { handover, location, window } = order;

  if (order.expiresAt) return t('farmOrders.list.deadline', deadline);
  if (order.status === 'paid' && handover && location && window) {
    return `${formatHandoverTitle({ ...handover, location })}\n${formatTimeWindow(window)}`;
  }
  return formatDate(order.completedAt ?? order.createdAt);
}
