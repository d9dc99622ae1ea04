import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import type { Order } from '@/services/api/generated';

import { HoldCountdown } from './hold-countdown';

/** Leads back to Checkout, which the customer left without paying for the held `order`. */
export function HoldReminder({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HoldCountdown order={order}>
      <Button
        variant="outline"
        size="small"
        label={t('checkout.resume')}
        onPress={() => navigation.navigate('Checkout', { orderId: order.id })}
      />
    </HoldCountdown>
  );
}
