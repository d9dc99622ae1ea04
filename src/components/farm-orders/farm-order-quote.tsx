import { useTranslation } from 'react-i18next';

import { QuoteBreakdown } from '@/components/orders/quote-breakdown';
import type { Order } from '@/services/api/generated';

/** The handover fee and the total stay blank until a handover is chosen. */
export function FarmOrderQuote({ quote, handover }: Pick<Order, 'quote' | 'handover'>) {
  const { t } = useTranslation();
  const { subtotalCents, serviceFeeCents } = quote;
  return handover ? (
    <QuoteBreakdown quote={quote} handoverLabel={t(`farm.handoverModes.${handover.mode}`)} />
  ) : (
    <QuoteBreakdown
      quote={{ subtotalCents, serviceFeeCents }}
      handoverLabel={t('orders.quote.handoverFee')}
    />
  );
}
