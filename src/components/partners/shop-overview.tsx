import { useTranslation } from 'react-i18next';

import { WriteToPartnerButton } from '@/components/chat/write-to-partner-button';
import { Card, Notice, SectionHeading } from '@/components/design-system';
import { AddressMap } from '@/components/maps/address-map';
import { NextBasketCard } from '@/components/recurring/next-basket-card';
import { BasketRow } from '@/components/surplus/basket-row';
import { useNow } from '@/hooks/use-now';
import { excludeEndedBaskets } from '@/lib/basket-availability';
import type { Basket, PartnerProfile } from '@/services/api/generated';

/** The part of a partner's page that only a shop has. */
export function ShopOverview({ shop, baskets }: { shop: PartnerProfile; baskets: Basket[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const liveBaskets = excludeEndedBaskets(baskets, now);
  const { nextBasket } = shop;
  const hasNextBasket = nextBasket !== undefined && new Date(nextBasket.slot.start) > now;
  return (
    <>
      <SectionHeading title={t('partnerProfile.baskets')} />
      {liveBaskets.length === 0 && !hasNextBasket && (
        <Notice icon="heart-outline" message={t('partnerProfile.noBaskets')} />
      )}
      {liveBaskets.map((basket) => (
        <Card key={basket.id}>
          <BasketRow basket={basket} photoSize="medium" />
        </Card>
      ))}
      {hasNextBasket && <NextBasketCard nextBasket={nextBasket} />}
      <SectionHeading title={t('partnerProfile.address')} />
      <Card>
        <AddressMap location={shop.location} />
      </Card>
      <WriteToPartnerButton partnerId={shop.id} label={t('partnerProfile.writeToShop')} />
    </>
  );
}
