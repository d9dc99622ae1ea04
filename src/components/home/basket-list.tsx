import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { RefreshableList } from '@/components/design-system';
import { BasketCard } from '@/components/surplus/basket-card';
import { spacing } from '@/constants/theme';
import { useBasketList } from '@/hooks/surplus/use-basket-list';
import { useNow } from '@/hooks/use-now';
import { useSortCriteria } from '@/hooks/use-sort-criteria';
import { sortOffers, type OfferSortKeys } from '@/lib/offer-sorting';
import type { Basket } from '@/services/api/generated';

import { OfferListSkeleton } from './offer-card';

type BasketListProps = { municipalityCode: string | undefined; emptyState: ReactElement };

function getSortKeys(basket: Basket): OfferSortKeys {
  return {
    location: basket.partner.location,
    pickupTime: basket.slotStart,
    priceCents: basket.priceCents,
    isSoldOut: basket.remaining === 0,
  };
}

export function BasketList({ municipalityCode, emptyState }: BasketListProps) {
  const query = useBasketList(municipalityCode);
  const criteria = useSortCriteria();
  const now = useNow();
  const baskets = useMemo(() => {
    // A cached page can outlive the slots of its baskets.
    const liveBaskets = query.data?.filter((basket) => new Date(basket.slotEnd) > now);
    return sortOffers(liveBaskets ?? [], getSortKeys, criteria);
  }, [query.data, now, criteria]);

  return (
    <QueryView query={query} skeleton={<OfferListSkeleton />}>
      {() => (
        <RefreshableList
          // Another filter or order starts again from the top.
          key={`${municipalityCode} ${criteria.sortOrder}`}
          data={baskets}
          keyExtractor={(basket) => basket.id}
          renderItem={({ item }) => <BasketCard basket={item} position={criteria.position} />}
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
