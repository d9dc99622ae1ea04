import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailure } from '@/components/common/load-failure';
import { QueryView } from '@/components/common/query-view';
import { EmptyState, ListSkeleton, RefreshableList } from '@/components/design-system';
import { useShopBaskets } from '@/hooks/shop/use-shop-queries';
import type { ListScope, ShopBasket } from '@/services/api/generated';

import { BasketActionSheet } from './basket-action-sheet';
import { ShopBasketCard } from './shop-basket-card';

export function ShopBasketList({ scope }: { scope: ListScope }) {
  const { t } = useTranslation();
  const query = useShopBaskets(scope);
  const [pressedBasket, setPressedBasket] = useState<ShopBasket>();
  // The sheet follows a refetch, and stays open with its error if the basket leaves the list.
  const selectedBasket = query.data?.find(({ id }) => id === pressedBasket?.id) ?? pressedBasket;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(baskets) => (
          <RefreshableList
            data={baskets}
            keyExtractor={(basket) => basket.id}
            renderItem={({ item }) => (
              <ShopBasketCard basket={item} onPress={() => setPressedBasket(item)} />
            )}
            ListEmptyComponent={
              <EmptyState
                title={t(`shop.offers.${scope}.emptyTitle`)}
                message={t(`shop.offers.${scope}.emptyMessage`)}
              />
            }
            ListFooterComponent={
              query.error && (
                <LoadFailure
                  error={query.error}
                  onRetry={query.isFetchNextPageError ? loadNextPage : () => query.refetch()}
                />
              )
            }
            isLoadingMore={query.isFetchingNextPage}
            onEndReached={loadNextPage}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {selectedBasket && (
        <BasketActionSheet basket={selectedBasket} onClose={() => setPressedBasket(undefined)} />
      )}
    </>
  );
}
