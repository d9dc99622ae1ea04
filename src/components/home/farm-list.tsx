import { FarmCard } from '@/components/farm/farm-card';
import { useFarmList } from '@/hooks/farm/use-farm-list';
import type { OfferSortKeys } from '@/lib/offer-sorting';
import type { FarmSummary } from '@/services/api/generated';

import { OfferList, type AreaListProps } from './offer-list';

function getSortKeys(farm: FarmSummary): OfferSortKeys {
  return {
    location: farm.location,
    pickupTime: farm.nextHandover.start,
    priceCents: farm.lowestPriceCents,
  };
}

export function FarmList(props: AreaListProps) {
  const query = useFarmList(props.municipalityCode);
  return (
    <OfferList
      query={query}
      getSortKeys={getSortKeys}
      renderCard={(farm) => <FarmCard farm={farm} />}
      {...props}
    />
  );
}
