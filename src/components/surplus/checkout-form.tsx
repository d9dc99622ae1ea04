import { useTranslation } from 'react-i18next';

import { Card, ScrollScreen, Text } from '@/components/design-system';
import { CancelOrderButton } from '@/components/orders/cancel-order-button';
import { OrderQuoteCard } from '@/components/orders/order-quote-card';
import { OrderSummaryRow } from '@/components/orders/order-summary-row';
import { CardForm } from '@/components/payment/card-form';
import { PayButton } from '@/components/payment/pay-button';
import { useCardPayment } from '@/components/payment/use-card-payment';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { isPaymentOverdue } from '@/lib/orders';
import type { Order } from '@/services/api/generated';

import { EndedHoldState } from './ended-hold-state';
import { HoldCountdown } from './hold-countdown';

export function CheckoutForm({ order }: { order: Order }) {
  const payment = useCardPayment(order);
  const now = useNow(1000);

  // The server honours a payment that began before the deadline.
  if (isPaymentOverdue(order, now) && !payment.isPaying) return <EndedHoldState order={order} />;

  return (
    <ScrollScreen footer={<PayButton payment={payment} />}>
      <HoldCountdown order={order} />
      <Card>
        <OrderSummaryRow order={order} />
      </Card>
      <OrderQuoteCard order={order} />
      <CardForm payment={payment} />
      <SaleTerms cancellableUntil={order.cancellableUntil} now={now} />
      {!payment.isPaying && <CancelOrderButton order={order} />}
    </ScrollScreen>
  );
}

function SaleTerms({ cancellableUntil, now }: { cancellableUntil?: string; now: Date }) {
  const { t } = useTranslation();
  const { formatInlineDay, formatTime } = useFormatters();
  const cancellationTerms =
    cancellableUntil && new Date(cancellableUntil) > now
      ? t('checkout.terms.freeCancellation', {
          day: formatInlineDay(cancellableUntil),
          time: formatTime(cancellableUntil),
        })
      : t('checkout.terms.noCancellation');

  return (
    <Text variant="caption" color="secondaryText">
      {cancellationTerms} {t('checkout.terms.noShow')} {t('payment.noWithdrawal')}
    </Text>
  );
}
