import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { isAtRelayPoint } from '@/lib/farm-orders';
import type { Order } from '@/services/api/generated';

/** Tells the customer how an order ended and what happened to their money. */
export function OrderStatusNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormatters();
  const { completedAt, quote, status, statusNote, statusReason } = order;

  if (status === 'cancelled' || status === 'refunded') {
    const outcome = t(`orders.outcomes.${status}`, { total: formatPrice(quote.totalCents) });
    return (
      <Notice
        tone="primary"
        title={statusReason && t(`orders.statusReasons.${statusReason}`)}
        message={
          statusNote ? `${t('orders.partnerNote', { note: statusNote })}\n${outcome}` : outcome
        }
        isAnnounced
      />
    );
  }
  if (status === 'declined') {
    const title = statusReason
      ? t(`orders.statusReasons.${statusReason}`)
      : t('farmOrders.customer.declined');
    return <Notice tone="primary" title={title} message={t('orders.outcomes.cancelled')} />;
  }
  if (isAtRelayPoint(order)) {
    return <Notice tone="success" message={t('farmOrders.customer.atRelayPoint')} />;
  }
  if (status === 'noShow') return <Notice tone="danger" message={t('orders.outcomes.noShow')} />;
  if (!completedAt || order.isActive || order.disputeStatus) return null;
  return (
    <Notice
      tone="success"
      title={t('orders.outcomes.completed')}
      message={formatDateTime(completedAt)}
    />
  );
}
