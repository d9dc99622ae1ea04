import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Badge, useChangeAnnouncement, type StatusAppearance } from '@/components/design-system';
import { isAtRelayPoint } from '@/lib/farm-orders';
import type { Order, OrderStatus } from '@/services/api/generated';

const statusAppearances: Record<OrderStatus, StatusAppearance> = {
  held: { icon: 'timer-outline', tone: 'warning' },
  requested: { icon: 'time-outline', tone: 'warning' },
  accepted: { icon: 'checkmark-circle-outline', tone: 'success' },
  partial: { icon: 'contrast', tone: 'warning' },
  declined: { icon: 'remove-circle-outline', tone: 'neutral' },
  handedOver: { icon: 'bag-check-outline', tone: 'neutral' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
  collected: { icon: 'bag-check-outline', tone: 'neutral' },
  noShow: { icon: 'alert-circle-outline', tone: 'danger' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  refunded: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

function describeStatus(order: Order, t: TFunction): StatusAppearance & { label: string } {
  if (order.isPaymentPending) {
    return { icon: 'hourglass-outline', tone: 'warning', label: t('orders.paymentPending') };
  }
  if (order.statusReason === 'noAnswer') {
    return { icon: 'timer-outline', tone: 'neutral', label: t('farmOrders.badges.noAnswer') };
  }
  if (isAtRelayPoint(order)) {
    return { icon: 'cube', tone: 'success', label: t('farmOrders.badges.atRelayPoint') };
  }
  return { ...statusAppearances[order.status], label: t(`orders.statuses.${order.status}`) };
}

type OrderStatusBadgeProps = {
  order: Order;
  /** Has the screen reader speak each change of status. */
  isAnnounced?: boolean;
};

export function OrderStatusBadge({ order, isAnnounced = false }: OrderStatusBadgeProps) {
  const { t } = useTranslation();
  const badge = describeStatus(order, t);
  useChangeAnnouncement(
    order.id,
    isAnnounced ? t('chat.previews.order', { status: badge.label }) : '',
  );
  return <Badge {...badge} />;
}
