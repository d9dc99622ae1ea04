import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';
import type { BasketAvailability } from '@/lib/basket-availability';

type UnavailableBasketFooterProps = {
  availability: Exclude<BasketAvailability, 'available'>;
  /** The customer's own reservation has just been refused for lack of stock. */
  isJustSoldOut: boolean;
};

export function UnavailableBasketFooter({
  availability,
  isJustSoldOut,
}: UnavailableBasketFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Notice
        tone="warning"
        title={isJustSoldOut ? t('errors.codes.sold_out') : undefined}
        message={t(`basket.${availability}.message`)}
      />
      <Button
        variant="outline"
        label={t('basket.seeOtherOffers')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
    </>
  );
}
