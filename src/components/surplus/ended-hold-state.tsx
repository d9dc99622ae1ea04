import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, useAnnouncement } from '@/components/design-system';
import { invalidateBaskets } from '@/hooks/surplus/use-basket';
import type { Order } from '@/services/api/generated';

/** Replaces Checkout once the hold is cancelled or has reached its deadline. */
export function EndedHoldState({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = order.statusReason ?? 'paymentExpired';
  const title = t(`orders.statusReasons.${reason}`);
  useAnnouncement(title);

  function openBasket() {
    invalidateBaskets();
    navigation.dispatch(StackActions.popTo('BasketDetail', { basketId: order.surplus?.basketId }));
  }

  return (
    <EmptyState
      icon={reason === 'paymentExpired' ? 'timer-outline' : undefined}
      tone="warning"
      title={title}
      message={t('checkout.holdEnded')}
    >
      <Button label={t('checkout.backToBasket')} onPress={openBasket} />
    </EmptyState>
  );
}
