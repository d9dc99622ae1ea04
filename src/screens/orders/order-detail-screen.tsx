import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { Card, ListRow, ScrollScreen, Skeleton, SkeletonGroup } from '@/components/design-system';
import { OrderDisputeCard, ReportProblemButton } from '@/components/disputes/order-dispute-links';
import { FarmOrderContents } from '@/components/farm-orders/farm-order-contents';
import { OrderAgainButton } from '@/components/farm-orders/order-again-button';
import { CancelOrderButton } from '@/components/orders/cancel-order-button';
import { OrderQuoteCard } from '@/components/orders/order-quote-card';
import { OrderStatusBadge } from '@/components/orders/order-status-badge';
import { OrderStatusNotice } from '@/components/orders/order-status-notice';
import { PickupCodePanel } from '@/components/orders/pickup-code';
import { PickupDetailsCard } from '@/components/orders/pickup-details-card';
import { ReceiptButton } from '@/components/orders/receipt-button';
import { useReminderFooter } from '@/components/orders/reminder-footer';
import { SendCodeButton } from '@/components/orders/send-code-button';
import { OrderReview } from '@/components/reviews/order-review';
import { HoldReminder } from '@/components/surplus/hold-reminder';
import { spacing } from '@/constants/theme';
import { useOrder } from '@/hooks/orders/use-order';
import { hasFarmDetails } from '@/lib/farm-orders';
import { formatOrderTitle } from '@/lib/orders';
import { resolveServerUrl } from '@/services/api/server-url';

export function OrderDetailScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const query = useOrder(route.params.orderId);
  const reminderFooter = useReminderFooter(route.params.orderId);
  const footer =
    hasFarmDetails(query.data) && !query.data.isActive ? (
      <OrderAgainButton order={query.data} />
    ) : (
      reminderFooter
    );
  return (
    <QueryView query={query} skeleton={<OrderDetailSkeleton />}>
      {(order) => (
        <ScrollScreen footer={footer} onRefresh={query.refetch}>
          <Card isPadded={false}>
            <View style={styles.summary}>
              <ListRow
                photoUri={resolveServerUrl(order.photo.cardUrl)}
                title={formatOrderTitle(order)}
                subtitle={order.partnerName}
                trailing={<OrderStatusBadge order={order} />}
              />
            </View>
            <PickupCodePanel orderId={order.id} />
          </Card>
          {order.status === 'held' && <HoldReminder order={order} />}
          <OrderStatusNotice order={order} />
          <OrderDisputeCard order={order} />
          <OrderReview order={order} />
          <SendCodeButton orderId={order.id} />
          <PickupDetailsCard order={order} />
          {hasFarmDetails(order) && <FarmOrderContents order={order} />}
          <OrderQuoteCard order={order} />
          <View style={styles.links}>
            <ReceiptButton order={order} />
            <CancelOrderButton order={order} />
            <ReportProblemButton order={order} />
          </View>
        </ScrollScreen>
      )}
    </QueryView>
  );
}

function OrderDetailSkeleton() {
  return (
    <ScrollScreen>
      <SkeletonGroup>
        <Skeleton height={82} />
        <Skeleton height={186} />
        <Skeleton height={120} />
      </SkeletonGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.lg,
  },
});
