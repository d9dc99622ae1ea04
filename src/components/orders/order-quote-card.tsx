import { useTranslation } from 'react-i18next';

import { Card } from '@/components/design-system';
import { FarmOrderQuote } from '@/components/farm-orders/farm-order-quote';
import { formatOrderTitle } from '@/lib/orders';
import type { Order } from '@/services/api/generated';

import { AmountLine, QuoteBreakdown } from './quote-breakdown';

/** A farm order has no total, hence no card, until its handover is chosen. */
export function OrderQuoteCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (order.area === 'farm' && !order.handover) return null;
  return (
    <Card fill="mutedSurface">
      {order.area === 'surplus' ? (
        <QuoteBreakdown quote={order.quote} subtotalLabel={formatOrderTitle(order)} />
      ) : (
        <FarmOrderQuote quote={order.quote} handover={order.handover} />
      )}
      {!!order.refundedCents && (
        <AmountLine label={t('orders.quote.refunded')} cents={order.refundedCents} />
      )}
    </Card>
  );
}
