import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';
import type { BasketAvailability } from '@/lib/basket-availability';
import type { Basket } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { RestockAlert } from './restock-alert';

type UnavailableBasketFooterProps = {
  basket: Basket;
  availability: Exclude<BasketAvailability, 'available'>;
  /** The customer's own reservation has just been refused for lack of stock. */
  isJustSoldOut: boolean;
};

export function UnavailableBasketFooter({
  basket,
  availability,
  isJustSoldOut,
}: UnavailableBasketFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnOffer = useCurrentUser()?.partner?.id === basket.partner.id;
  const hasRestockAlert = availability === 'soldOut' && !isOwnOffer;
  const notice = (
    <Notice
      tone="warning"
      title={isJustSoldOut ? t('errors.codes.sold_out') : undefined}
      message={t(`basket.${availability}.message`)}
    />
  );

  return (
    <>
      {hasRestockAlert ? <RestockAlert basketId={basket.id} soldOutNotice={notice} /> : notice}
      <Button
        variant={hasRestockAlert ? 'text' : 'outline'}
        label={t('basket.seeOtherOffers')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
    </>
  );
}
