import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chevron, Divider, ListRow, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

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
  const { formatPrice } = useFormatters();
  return (
    <>
      <OrderSummaryRow order={order} accessory={<Chevron />} />
      <Divider />
      <View style={styles.statusLine}>
        <OrderStatusBadge order={order} />
        {order.pickupCode ? (
          <InlinePickupCode orderId={order.id} />
        ) : (
          <Text variant="bodyStrong">{formatPrice(order.quote.totalCents)}</Text>
        )}
      </View>
    </>
  );
}

function PastOrderSummary({ order }: OrderListCardProps) {
  const { formatDate, formatPrice } = useFormatters();
  return (
    <ListRow
      photoUri={resolveServerUrl(order.photo.cardUrl)}
      title={order.title}
      subtitle={`${formatDate(order.completedAt ?? order.createdAt)} · ${formatPrice(order.quote.totalCents)}`}
      trailing={<OrderStatusBadge order={order} />}
    />
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
