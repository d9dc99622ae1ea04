import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chevron, ListRow, Text } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { OrderCardFooter } from './order-card-footer';
import { OrderStatusBadge } from './order-status-badge';
import { OrderSummaryRow } from './order-summary-row';
import { InlinePickupCode } from './pickup-code';

type OrderListCardProps = { order: Order };

export const OrderListCard = memo(function OrderListCard({ order }: OrderListCardProps) {
  const navigation = useNavigation();
  const { id: orderId, expiresAt, farm, status } = order;

  /** An order that is still to be paid opens where it is paid. */
  function openOrder() {
    if (farm && expiresAt) {
      navigation.navigate('Conversation', { conversationId: farm.conversationId, orderId });
    } else {
      navigation.navigate(status === 'held' ? 'Checkout' : 'OrderDetail', { orderId });
    }
  }

  return (
    <Card onPress={openOrder}>
      {order.isActive ? <ActiveOrderSummary order={order} /> : <PastOrderSummary order={order} />}
    </Card>
  );
});

function ActiveOrderSummary({ order }: OrderListCardProps) {
  const amountLabel = useAmountLabel(order);
  return (
    <>
      <OrderSummaryRow order={order} accessory={<Chevron />} />
      <OrderCardFooter>
        <OrderStatusBadge order={order} />
        {order.pickupCode ? (
          <InlinePickupCode orderId={order.id} />
        ) : (
          <Text variant="bodyStrong">{amountLabel}</Text>
        )}
      </OrderCardFooter>
    </>
  );
}

function PastOrderSummary({ order }: OrderListCardProps) {
  const { formatDate } = useFormatters();
  const amountLabel = useAmountLabel(order);
  return (
    <ListRow
      photoUri={resolveServerUrl(order.photo.cardUrl)}
      title={order.title}
      subtitle={`${formatDate(order.completedAt ?? order.createdAt)} · ${amountLabel}`}
      trailing={<OrderStatusBadge order={order} />}
    />
  );
}

/** A farm order has no total until its handover is chosen. */
function useAmountLabel({ area, handover, quote }: Order): string {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  if (area === 'surplus' || handover) return formatPrice(quote.totalCents);
  return t('farmOrders.beforeFees', { amount: formatPrice(quote.subtotalCents) });
}
