import { useTranslation } from 'react-i18next';

import { Card } from '@/components/design-system';
import { formatOrderTitle } from '@/lib/orders';
import type { Order } from '@/services/api/generated';

import { QuoteBreakdown } from './quote-breakdown';

export function OrderQuoteCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <Card fill="mutedSurface">
      {order.area === 'surplus' ? (
        <QuoteBreakdown quote={order.quote} subtotalLabel={formatOrderTitle(order)} />
      ) : (
        <QuoteBreakdown quote={order.quote} handoverLabel={t('orders.quote.handoverFee')} />
      )}
    </Card>
  );
}
