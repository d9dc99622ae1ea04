import { useMemo } from 'react';

import type { MapOffer } from '@/components/maps/map-offer';
import { BasketCard } from '@/components/surplus/basket-card';
import { BasketRow } from '@/components/surplus/basket-row';
import { useBasketList } from '@/hooks/surplus/use-basket-list';
import { useNow } from '@/hooks/use-now';
import { excludeEndedBaskets } from '@/lib/basket-availability';
import { filterBaskets } from '@/lib/offer-filters';
import type { Basket } from '@/services/api/generated';
import { useFilterStore } from '@/stores/filter-store';

import { OfferList, type AreaListProps } from './offer-list';

function summarizeBasket(basket: Basket): MapOffer {
  return {
    id: basket.id,
    title: basket.title,
    location: basket.partner.location,
    pickupTime: basket.slotStart,
    priceCents: basket.priceCents,
    isSoldOut: basket.remaining === 0,
    renderRow: (locationLabel, options) => (
      <BasketRow
        {...options}
        basket={basket}
        photoSize="medium"
        detail={`${basket.partner.name} · ${locationLabel}`}
      />
    ),
  };
}

export function BasketList(props: AreaListProps) {
  const { data, error, refetch } = useBasketList(props.municipalityCode);
  const now = useNow();
  const filters = useFilterStore();
  const liveBaskets = useMemo(() => data && excludeEndedBaskets(data, now), [data, now]);
  const matchingBaskets = useMemo(
    () => filterBaskets(liveBaskets ?? [], filters, now),
    [liveBaskets, filters, now],
  );

  return (
    <OfferList
      query={{ data: liveBaskets, error, refetch }}
      matchingOffers={matchingBaskets}
      summarizeOffer={summarizeBasket}
      renderCard={(basket, position) => <BasketCard basket={basket} position={position} />}
      {...props}
    />
  );
}
