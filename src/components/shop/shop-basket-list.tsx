import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/paged-list';
import { EmptyState } from '@/components/design-system';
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

  return (
    <>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ShopBasketCard basket={item} onPress={() => setPressedBasket(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            title={t(`shop.offers.${scope}.emptyTitle`)}
            message={t(`shop.offers.${scope}.emptyMessage`)}
          />
        }
      />
      {selectedBasket && (
        <BasketActionSheet basket={selectedBasket} onClose={() => setPressedBasket(undefined)} />
      )}
    </>
  );
}
