import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import type { FarmOrder } from '@/lib/farm-orders';
import { addDraftLines } from '@/stores/request-draft-store';

type OrderAgainButtonProps = { order: FarmOrder; variant?: 'primary' | 'outline' };

/**
 * Copies a past order into the request draft. The farmer page then prices the draft and names
 * what is no longer available.
 */
export function OrderAgainButton({ order, variant }: OrderAgainButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function repeatOrder() {
    const lines = order.farm.lines.map(({ productId, name, unit, requestedThousandths }) => ({
      productId,
      name,
      unit,
      quantityThousandths: requestedThousandths,
    }));
    addDraftLines(order.partnerId, lines);
    navigation.navigate('Partner', { partnerId: order.partnerId });
  }

  return (
    <Button
      variant={variant}
      icon="repeat"
      label={t('farmOrders.customer.orderAgain')}
      onPress={repeatOrder}
    />
  );
}
