import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';

import type { CardPayment } from './use-card-payment';
import { usePaymentDisabledReason } from './use-payment-disabled-reason';

type PayButtonProps = {
  payment: CardPayment;
  /** A reason of the caller's own, such as a handover mode that is not chosen yet. */
  disabledReason?: string;
};

/** The Pay button, below the outcome of the last attempt. */
export function PayButton({ payment, disabledReason }: PayButtonProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const paymentDisabledReason = usePaymentDisabledReason();
  const { order, failureMessage, isPaying, submitPayment } = payment;

  return (
    <>
      {order.isPaymentPending ? (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title={t('payment.checking.title')}
          message={t('payment.checking.message')}
        />
      ) : (
        !!failureMessage && <Notice tone="danger" message={failureMessage} />
      )}
      <Button
        icon="lock-closed"
        label={t('payment.pay', { total: formatPrice(order.quote.totalCents) })}
        isLoading={isPaying || order.isPaymentPending}
        disabledReason={paymentDisabledReason ?? disabledReason}
        onPress={submitPayment}
      />
    </>
  );
}
