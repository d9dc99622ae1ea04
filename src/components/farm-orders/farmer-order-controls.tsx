import { useTranslation } from 'react-i18next';

import { Divider, Notice } from '@/components/design-system';
import { AmountLine } from '@/components/orders/quote-breakdown';
import { useFormatters } from '@/hooks/use-formatters';
import { formatReasonForFarmer, type FarmOrder } from '@/lib/farm-orders';

import { AnswerButtons } from './answer-buttons';
import { CancelSaleButton, CompletionButtons } from './fulfilment-buttons';
import { ChosenHandoverRow, DeliveryContactRow } from './handover-rows';
import { useDeadlineValues } from './use-deadline-values';

type ControlsProps = { order: FarmOrder };

export function FarmerOrderControls({ order }: ControlsProps) {
  const { t } = useTranslation();
  const { allowedActions, handover, paidAt, quote, status } = order;

  return (
    <>
      <Divider />
      <AmountLine label={t('orders.quote.subtotal')} cents={quote.subtotalCents} />
      {!!paidAt && handover && (
        <AmountLine label={t('orders.quote.handoverFee')} cents={quote.handoverFeeCents} />
      )}
      {(status === 'paid' || status === 'handedOver') && <ChosenHandoverRow order={order} />}
      {status === 'paid' && <DeliveryContactRow order={order} />}
      <FarmerStatusNotice order={order} />
      {allowedActions.includes('answer') && <AnswerButtons order={order} />}
      {allowedActions.includes('complete') && <CompletionButtons order={order} />}
      {allowedActions.includes('cancelSale') && <CancelSaleButton order={order} />}
    </>
  );
}

function FarmerStatusNotice({ order }: ControlsProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormatters();
  const deadline = useDeadlineValues(order);
  const { completedAt, customerName: name, quote, status, statusNote, statusReason } = order;

  if (status === 'accepted' || status === 'partial') {
    const message = t('farmOrders.farmer.awaitingPayment', { name, ...deadline });
    return <Notice icon="hourglass-outline" message={message} />;
  }
  if (status === 'handedOver' && completedAt) {
    const title = t('farmOrders.farmer.completed');
    return <Notice tone="success" title={title} message={formatDateTime(completedAt)} />;
  }
  if (statusReason) {
    const sentences = [
      formatReasonForFarmer(statusReason, name),
      statusNote && t('orders.partnerNote', { note: statusNote }),
      status === 'refunded' &&
        t('farmOrders.farmer.refunded', { total: formatPrice(quote.totalCents) }),
    ];
    return <Notice message={sentences.filter(Boolean).join('\n')} />;
  }
  return status === 'declined' ? <Notice message={t('farmOrders.farmer.declined')} /> : null;
}
