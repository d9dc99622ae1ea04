import { useMemo } from 'react';

import { BasketCard } from '@/components/surplus/basket-card';
import { useBasketList } from '@/hooks/surplus/use-basket-list';
import { useNow } from '@/hooks/use-now';
import type { OfferSortKeys } from '@/lib/offer-sorting';
import type { Basket } from '@/services/api/generated';

import { OfferList, type AreaListProps } from './offer-list';

function getSortKeys(basket: Basket): OfferSortKeys {
  return {
    location: basket.partner.location,
    pickupTime: basket.slotStart,
    priceCents: basket.priceCents,
    isSoldOut: basket.remaining === 0,
  };
}

export function BasketList(props: AreaListProps) {
  const { data, error, refetch } = useBasketList(props.municipalityCode);
  const now = useNow();
  // A cached page can outlive the slots of its baskets.
  const liveBaskets = useMemo(
    () => data?.filter((basket) => new Date(basket.slotEnd) > now),
    [data, now],
  );

  return (
    <OfferList
      query={{ data: liveBaskets, error, refetch }}
      getSortKeys={getSortKeys}
      renderCard={(basket, position) => <BasketCard basket={basket} position={position} />}
      {...props}
    />
  );
}
