import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadFailure } from '@/components/common/load-failure';
import { Card, Notice, SectionHeading, Skeleton, SkeletonGroup } from '@/components/design-system';
import { OrderStatusBadge } from '@/components/orders/order-status-badge';
import { spacing } from '@/constants/theme';
import { useOrder } from '@/hooks/orders/use-order';
import { useIsOnline } from '@/hooks/use-is-online';
import { applyAnswer, hasFarmDetails, type FarmOrder } from '@/lib/farm-orders';
import { useUnsentOrderEntry } from '@/stores/outbox-store';
import { useCurrentUser } from '@/stores/session-store';

import { CustomerOrderControls } from './customer-order-controls';
import { FarmOrderLines } from './farm-order-lines';
import { FarmerOrderControls } from './farmer-order-controls';
import { RejectedChanges } from './rejected-changes';
import { FarmerStatusBadge, UnsentChangeNotice } from './unsent-change';

/** The current state of a farm order in its conversation, with what the reader can do next. */
export function FarmOrderCard({ orderId }: { orderId: string }) {
  return (
    <Card style={styles.card}>
      <CardContent orderId={orderId} />
    </Card>
  );
}

function CardContent({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: order, error, refetch } = useOrder(orderId);

  if (hasFarmDetails(order)) return <OrderContent order={order} />;
  if (!isOnline) {
    return <Notice icon="cloud-offline-outline" message={t('farmOrders.offline')} />;
  }
  if (error) return <LoadFailure error={error} onRetry={refetch} />;
  return (
    <SkeletonGroup>
      <Skeleton width="45%" height={24} />
      <Skeleton height={44} />
      <Skeleton height={44} />
    </SkeletonGroup>
  );
}

function OrderContent({ order }: { order: FarmOrder }) {
  const { t } = useTranslation();
  const isFarmer = useCurrentUser()?.partner?.id === order.partnerId;

  if (isFarmer) return <FarmerOrderContent order={order} />;
  return (
    <>
      <SectionHeading
        title={t(`farmOrders.titles.${order.paidAt ? 'ownOrder' : 'ownRequest'}`)}
        trailing={<OrderStatusBadge order={order} isAnnounced />}
      />
      <FarmOrderLines lines={order.farm.lines} isCompact={order.farm.offers.length > 0} />
      <CustomerOrderControls order={order} />
    </>
  );
}

function FarmerOrderContent({ order }: { order: FarmOrder }) {
  const { t } = useTranslation();
  const unsentEntry = useUnsentOrderEntry(order.id);
  const { lines } = order.farm;

  return (
    <>
      <SectionHeading
        title={t(`farmOrders.titles.${order.paidAt ? 'order' : 'request'}`)}
        trailing={<FarmerStatusBadge order={order} />}
      />
      <RejectedChanges orderId={order.id} />
      <FarmOrderLines
        lines={unsentEntry?.kind === 'farmAnswer' ? applyAnswer(lines, unsentEntry.answer) : lines}
      />
      {unsentEntry ? (
        <UnsentChangeNotice entry={unsentEntry} />
      ) : (
        <FarmerOrderControls order={order} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
