import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { RefreshableList } from '@/components/design-system';
import { AddressList } from '@/components/maps/address-list';
import type { MapOffer } from '@/components/maps/map-offer';
import { OfferMap } from '@/components/maps/offer-map';
import { NoMatchState } from '@/components/search/no-match-state';
import { spacing } from '@/constants/theme';
import { useSortCriteria } from '@/hooks/use-sort-criteria';
import type { Coordinates } from '@/lib/distance';
import { sortOffers } from '@/lib/offer-sorting';
import { useFilterStore } from '@/stores/filter-store';

import { OfferListSkeleton } from './offer-card';

/** Four cards mount before the first scroll. Each further one would download another photo. */
const DRAW_DISTANCE = 250;

export type AreaListProps = {
  municipalityCode: string | undefined;
  isMapShown: boolean;
  emptyState: ReactElement;
  renderFilterSheet: (resultCount: number | undefined) => ReactElement;
};

type OfferListProps<Offer> = AreaListProps & {
  query: { data: Offer[] | undefined; error: Error | null; refetch: () => Promise<unknown> };
  /** The offers of `query` that pass the search and the filters. */
  matchingOffers: Offer[];
  summarizeOffer: (offer: Offer) => MapOffer;
  renderCard: (offer: Offer, position: Coordinates | undefined) => ReactElement;
};

/** The sorted list or the map of either area of Home, with its loading, empty and error states. */
export function OfferList<Offer extends { id: string }>(props: OfferListProps<Offer>) {
  const { query, matchingOffers, summarizeOffer, renderCard, municipalityCode } = props;
  const criteria = useSortCriteria();
  const filters = useFilterStore();
  const offers = useMemo(
    () => sortOffers(matchingOffers, summarizeOffer, criteria),
    [matchingOffers, summarizeOffer, criteria],
  );

  function renderMap() {
    const mapOffers = offers.map(summarizeOffer);
    const fallback = <AddressList offers={mapOffers} onRefresh={query.refetch} />;
    return <OfferMap offers={mapOffers} fallback={fallback} />;
  }

  function renderList() {
    return (
      <RefreshableList
        // Another filter or order starts again from the top.
        key={JSON.stringify([municipalityCode, criteria.sortOrder, filters])}
        data={offers}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item }) => renderCard(item, criteria.position)}
        ListEmptyComponent={query.data?.length ? <NoMatchState /> : props.emptyState}
        onRefresh={query.refetch}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<OfferListSkeleton />}>
        {props.isMapShown && offers.length > 0 ? renderMap : renderList}
      </QueryView>
      {props.renderFilterSheet(query.data && offers.length)}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
