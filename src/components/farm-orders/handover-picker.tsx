import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, SelectableRow, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import type { useChooseHandover } from '@/hooks/farm-orders/use-farm-order-mutations';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatAddress } from '@/lib/addresses';
import { type FarmOrder } from '@/lib/farm-orders';
import { getErrorMessage } from '@/services/api/error-messages';
import type { HandoverOffer } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { DeliverySheet } from './delivery-sheet';
import { useOfferRowContent } from './handover-rows';

type HandoverPickerProps = {
  order: FarmOrder;
  chooseHandover: ReturnType<typeof useChooseHandover>;
};

export function HandoverPicker({ order, chooseHandover }: HandoverPickerProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getRowContent = useOfferRowContent();
  const [isDeliverySheetOpen, setIsDeliverySheetOpen] = useState(false);
  const canChoose = useIsOnline() && order.allowedActions.includes('chooseHandover');
  const selection = chooseHandover.isPending ? chooseHandover.variables : order.handover;
  const deliveryOffer = order.farm.offers.find((offer) => offer.mode === 'delivery');
  const deliveryLocation = order.handover?.mode === 'delivery' ? order.location : undefined;

  function selectOffer({ mode, optionId }: HandoverOffer) {
    if (chooseHandover.isPending) return;
    chooseHandover.reset();
    if (mode === 'delivery') setIsDeliverySheetOpen(true);
    else chooseHandover.mutate({ optionId });
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('farmOrders.handover.choice')} style={styles.offers}>
        {order.farm.offers.map((offer) => (
          <SelectableRow
            key={offer.optionId}
            {...getRowContent(offer)}
            detail={offer.isAvailable ? undefined : t('farmOrders.handover.unavailable')}
            isSelected={offer.optionId === selection?.optionId}
            disabled={!canChoose || !offer.isAvailable}
            onPress={() => selectOffer(offer)}
          />
        ))}
        {order.location && (
          <Text variant="caption" color="secondaryText">
            {t('farmOrders.handover.address', { address: formatAddress(order.location) })}
          </Text>
        )}
      </View>
      {deliveryLocation && canChoose && (
        <Button
          variant="text"
          size="small"
          icon="create-outline"
          label={t('farmOrders.delivery.edit')}
          onPress={() => setIsDeliverySheetOpen(true)}
        />
      )}
      {chooseHandover.error && (
        <Notice tone="danger" message={getErrorMessage(chooseHandover.error)} />
      )}
      {deliveryOffer && (
        <DeliverySheet
          isOpen={isDeliverySheetOpen}
          orderId={order.id}
          offer={deliveryOffer}
          defaultValues={{
            address: deliveryLocation?.address ?? '',
            landmark: order.handover?.landmark ?? '',
            phoneNumber: order.handover?.phoneNumber ?? user?.phoneNumber ?? '',
          }}
          onClose={() => setIsDeliverySheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offers: { gap: spacing.sm },
});
