import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/design-system';
import { useCancelOrder } from '@/hooks/orders/use-cancel-order';
import { useFormatters } from '@/hooks/use-formatters';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Order } from '@/services/api/generated';

/** Cancels the customer's order after a confirmation. The button shows if the server allows it. */
export function CancelOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const offlineReason = useOfflineReason();
  const cancelOrder = useCancelOrder(order.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const subject = order.status === 'held' ? 'hold' : 'order';
  const total = formatPrice(order.quote.totalCents - (order.refundedCents ?? 0));

  function closeSheet() {
    setIsSheetOpen(false);
    cancelOrder.reset();
  }

  return (
    <>
      {order.allowedActions.includes('cancel') && (
        <Button
          variant="text"
          label={t(`orders.cancellation.${subject}.action`)}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t(`orders.cancellation.${subject}.question`)}
        message={
          order.paidAt
            ? t('orders.cancellation.refund', { total })
            : t('orders.cancellation.noCharge')
        }
        confirmLabel={t('orders.cancellation.confirm')}
        cancelLabel={t('orders.cancellation.keep')}
        isDestructive
        isLoading={cancelOrder.isPending}
        disabledReason={offlineReason}
        error={cancelOrder.error ? getErrorMessage(cancelOrder.error) : undefined}
        onConfirm={() => cancelOrder.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
