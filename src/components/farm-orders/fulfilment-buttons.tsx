import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/design-system';
import { ReasonSheet } from '@/components/pro/reason-sheet';
import { useCancelFarmOrder } from '@/hooks/farm-orders/use-farm-order-mutations';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { Order } from '@/services/api/generated';
import { queueOrderChange } from '@/stores/outbox-store';

/** A relay order has no code to validate, because the farmer does not meet its customer. */
export function CompletionButtons({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRelayOrder = order.handover?.mode === 'relay';

  return (
    <>
      {!isRelayOrder && (
        <Button
          icon="scan-outline"
          label={t('farmOrders.farmer.validateCode')}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Pickups')}
        />
      )}
      <Button
        variant={isRelayOrder || !isOnline ? 'primary' : 'outline'}
        icon="checkmark-done"
        label={t('farmOrders.farmer.complete')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CompletionSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function CompletionSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation();
  const { customerName: name, handover } = order;

  return (
    <ConfirmSheet
      isOpen
      title={t('farmOrders.completion.title')}
      message={
        handover?.relayName
          ? t('farmOrders.completion.relayMessage', { name, relayName: handover.relayName })
          : t('farmOrders.completion.message', { name })
      }
      confirmLabel={t('farmOrders.completion.confirm')}
      cancelLabel={t('common.back')}
      onConfirm={() => queueOrderChange(order, { kind: 'farmCompletion' })}
      onClose={onClose}
    />
  );
}

export function CancelSaleButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const cancelOrder = useCancelFarmOrder(order.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="text"
        label={t(`farmOrders.farmer.${order.paidAt ? 'refund' : 'cancel'}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('farmOrders.cancellation.title')}
          message={t(`farmOrders.cancellation.${order.paidAt ? 'refund' : 'noCharge'}`, {
            name: order.customerName,
            total: formatPrice(order.quote.totalCents),
          })}
          confirmLabel={t('orders.cancellation.confirm')}
          onConfirm={cancelOrder.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
