import { useMemo } from 'react';

import { FarmCard } from '@/components/farm/farm-card';
import { FarmRow } from '@/components/farm/farm-row';
import type { MapOffer } from '@/components/maps/map-offer';
import { useFarmList } from '@/hooks/farm/use-farm-list';
import { filterFarms } from '@/lib/offer-filters';
import type { FarmSummary } from '@/services/api/generated';
import { useFilterStore } from '@/stores/filter-store';

import { OfferList, type AreaListProps } from './offer-list';

function summarizeFarm(farm: FarmSummary): MapOffer {
  return {
    id: farm.id,
    title: farm.name,
    location: farm.location,
    pickupTime: farm.nextHandover.start,
    priceCents: farm.lowestPriceCents,
    renderRow: (locationLabel, options) => (
      <FarmRow {...options} farm={farm} detail={locationLabel} />
    ),
  };
}

export function FarmList(props: AreaListProps) {
  const query = useFarmList(props.municipalityCode);
  const filters = useFilterStore();
  const matchingFarms = useMemo(
    () => filterFarms(query.data ?? [], filters),
    [query.data, filters],
  );

  return (
    <OfferList
      query={query}
      matchingOffers={matchingFarms}
      summarizeOffer={summarizeFarm}
      renderCard={(farm) => <FarmCard farm={farm} />}
      {...props}
    />
  );
}
