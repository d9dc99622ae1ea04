import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Stepper } from '@/components/design-system';
import { usePaymentDisabledReason } from '@/components/payment/use-payment-disabled-reason';
import { spacing } from '@/constants/theme';
import { useRequireAccount } from '@/hooks/account/use-require-account';
import { useBasketHold, useReserveBasket } from '@/hooks/surplus/use-reservation';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { getBasketAvailability, MAX_ORDER_QUANTITY } from '@/lib/basket-availability';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Basket, Quote } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { UnavailableBasketFooter } from './unavailable-basket-footer';

type ReservationFooterProps = {
  basket: Basket;
  /** Undefined while the quote for `quantity` loads. */
  quote: Quote | undefined;
  quantity: number;
  onQuantityChange: (quantity: number) => void;
};

export function ReservationFooter({
  basket,
  quote,
  quantity,
  onQuantityChange,
}: ReservationFooterProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const reservation = useReserveBasket();
  const disabledReason = useReservationDisabledReason(basket);
  const heldQuantity = useBasketHold(basket.id)?.surplus?.quantity ?? 0;
  const availability = getBasketAvailability(basket, useNow(), heldQuantity);
  const maxQuantity = Math.min(MAX_ORDER_QUANTITY, basket.remaining + heldQuantity);
  const isJustSoldOut = hasErrorCode(reservation.error, 'sold_out');

  if (availability !== 'available' && !reservation.isPending) {
    return (
      <UnavailableBasketFooter
        basket={basket}
        availability={availability}
        isJustSoldOut={isJustSoldOut}
      />
    );
  }

  function changeQuantity(newQuantity: number) {
    if (reservation.isError) reservation.reset();
    onQuantityChange(newQuantity);
  }

  function reserveBasket() {
    reservation.mutate(
      { basketId: basket.id, quantity },
      { onSuccess: (order) => navigation.navigate('Checkout', { orderId: order.id }) },
    );
  }

  return (
    <>
      {reservation.error && (
        <Notice
          tone="danger"
          message={
            quantity > maxQuantity
              ? t('basket.insufficientStock', { count: maxQuantity })
              : getErrorMessage(reservation.error)
          }
        />
      )}
      <View style={styles.controls}>
        {!disabledReason && (
          <Stepper
            label={t('basket.quantity')}
            value={quantity}
            min={1}
            max={maxQuantity}
            onChange={changeQuantity}
          />
        )}
        <Button
          label={
            quote
              ? `${t('basket.reserve')} · ${formatPrice(quote.totalCents)}`
              : t('basket.reserve')
          }
          isLoading={reservation.isPending}
          disabledReason={disabledReason}
          onPress={() => requireAccount(reserveBasket)}
          style={styles.button}
        />
      </View>
    </>
  );
}

function useReservationDisabledReason(basket: Basket): string | undefined {
  const { t } = useTranslation();
  const paymentDisabledReason = usePaymentDisabledReason();
  const isOwnOffer = useCurrentUser()?.partner?.id === basket.partner.id;
  return isOwnOffer ? t('errors.codes.own_offer') : paymentDisabledReason;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flex: 1 },
});
