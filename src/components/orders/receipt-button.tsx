import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import type { Order } from '@/services/api/generated';

/** Opens the customer's receipt. It renders nothing for an order that was never paid. */
export function ReceiptButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!order.paidAt) return null;
  return (
    <Button
      variant="text"
      label={t('receipt.open')}
      onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
    />
  );
}
