import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { RefreshableList } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useSortCriteria } from '@/hooks/use-sort-criteria';
import type { Coordinates } from '@/lib/distance';
import { sortOffers, type OfferSortKeys } from '@/lib/offer-sorting';

import { OfferListSkeleton } from './offer-card';

export type AreaListProps = { municipalityCode: string | undefined; emptyState: ReactElement };

type OfferListProps<Offer> = AreaListProps & {
  query: { data: Offer[] | undefined; error: Error | null; refetch: () => Promise<unknown> };
  getSortKeys: (offer: Offer) => OfferSortKeys;
  renderCard: (offer: Offer, position: Coordinates | undefined) => ReactElement;
};

/** The sorted list of either area of Home, with its loading, empty and error states. */
export function OfferList<Offer extends { id: string }>(props: OfferListProps<Offer>) {
  const { query, getSortKeys, renderCard, municipalityCode, emptyState } = props;
  const criteria = useSortCriteria();
  const sortedOffers = useMemo(
    () => sortOffers(query.data ?? [], getSortKeys, criteria),
    [query.data, getSortKeys, criteria],
  );

  return (
    <QueryView query={query} skeleton={<OfferListSkeleton />}>
      {() => (
        <RefreshableList
          // Another filter or order starts again from the top.
          key={`${municipalityCode} ${criteria.sortOrder}`}
          data={sortedOffers}
          keyExtractor={(offer) => offer.id}
          renderItem={({ item }) => renderCard(item, criteria.position)}
          ListEmptyComponent={emptyState}
          onRefresh={query.refetch}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
