import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Text } from '@/components/design-system';
import { OrderQuoteCard } from '@/components/orders/order-quote-card';
import { CardForm } from '@/components/payment/card-form';
import { PayButton } from '@/components/payment/pay-button';
import { useCardPayment } from '@/components/payment/use-card-payment';
import { usePaymentDisabledReason } from '@/components/payment/use-payment-disabled-reason';
import { useChooseHandover } from '@/hooks/farm-orders/use-farm-order-mutations';
import { useFormatters } from '@/hooks/use-formatters';
import type { FarmOrder } from '@/lib/farm-orders';
import { i18n } from '@/lib/i18n';

import { FarmOrderQuote } from './farm-order-quote';
import { HandoverPicker } from './handover-picker';
import { ChosenHandoverRow } from './handover-rows';
import { useDeadlineValues } from './use-deadline-values';

/** The handover choice, the quote and the payment of an answered order. */
export function FarmCheckout({ order }: { order: FarmOrder }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const deadline = useDeadlineValues(order);
  const chooseHandover = useChooseHandover(order.id);
  const payment = useCardPayment(order);
  const disabledReason = usePaymentDisabledReason() ?? getUnpayableReason(order);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const total = formatPrice(order.quote.totalCents);

  return (
    <>
      <HandoverPicker order={order} chooseHandover={chooseHandover} />
      <FarmOrderQuote quote={order.quote} handover={order.handover} />
      {!isSheetOpen && !order.isPaymentPending && !!payment.failureMessage && (
        <Notice tone="danger" message={payment.failureMessage} />
      )}
      <Button
        label={order.handover ? t('payment.pay', { total }) : t('farmOrders.payment.pay')}
        isLoading={chooseHandover.isPending || payment.isPaying || order.isPaymentPending}
        disabledReason={disabledReason}
        onPress={() => setIsSheetOpen(true)}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('farmOrders.customer.paymentDeadline', deadline)}
      </Text>
      <Sheet
        isOpen={isSheetOpen}
        title={t('farmOrders.payment.title')}
        footer={<PayButton payment={payment} disabledReason={disabledReason} />}
        onClose={() => setIsSheetOpen(false)}
      >
        <CardForm payment={payment} />
        <ChosenHandoverRow order={order} />
        <OrderQuoteCard order={order} />
        <Text variant="caption" color="secondaryText">
          {t('farmOrders.payment.terms')} {t('payment.noWithdrawal')}
        </Text>
      </Sheet>
    </>
  );
}

function getUnpayableReason({ allowedActions, handover, isPaymentPending }: FarmOrder) {
  if (allowedActions.includes('pay') || isPaymentPending) return undefined;
  if (!allowedActions.includes('chooseHandover')) return i18n.t('errors.codes.order_expired');
  return i18n.t(`errors.codes.${handover ? 'handover_unavailable' : 'handover_required'}`);
}
