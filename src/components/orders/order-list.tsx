import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { LoadFailure } from '@/components/common/load-failure';
import { QueryView } from '@/components/common/query-view';
import { ListSkeleton, Notice, RefreshableList, SectionHeading } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useActiveOrders, usePastOrders } from '@/hooks/orders/use-order-lists';
import type { Area } from '@/services/api/generated';
import { loadNextPage } from '@/services/api/query-options';
import { useIsSignedIn } from '@/stores/session-store';

import { NoOrdersState } from './no-orders-state';
import { OrderListCard } from './order-list-card';

/** The active orders of `area`, then its past orders, a page at a time. */
export function OrderList({ area }: { area: Area }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const activeQuery = useActiveOrders(area);
  const pastQuery = usePastOrders(area);

  const pastOrders = pastQuery.data ?? [];
  // The two lists load separately, so an order that has just ended can be in both.
  const activeOrders =
    activeQuery.data?.filter(({ id }) => !pastOrders.some((order) => order.id === id)) ?? [];
  // A string is a section title.
  const items = [
    ...(activeOrders.length > 0 ? [t('orders.active'), ...activeOrders] : []),
    ...(pastOrders.length > 0 ? [t('orders.past'), ...pastOrders] : []),
  ];

  const loadMore = () => loadNextPage(pastQuery);

  const refreshOrders = () => Promise.all([activeQuery.refetch(), pastQuery.refetch()]);
  const error = activeQuery.error ?? pastQuery.error;
  const isLoaded = items.length > 0 || (activeQuery.data && pastQuery.data);

  if (!isSignedIn && items.length === 0) return <SignInPrompt />;
  return (
    <QueryView
      query={{ data: isLoaded ? items : undefined, error, refetch: refreshOrders }}
      skeleton={<ListSkeleton />}
    >
      {(data) => (
        <RefreshableList
          data={data}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <SectionHeading title={item} />
            ) : (
              <OrderListCard order={item} />
            )
          }
          ListHeaderComponent={isSignedIn ? null : <ExpiredSessionNotice />}
          ListEmptyComponent={<NoOrdersState area={area} />}
          ListFooterComponent={
            error && (
              <LoadFailure
                error={error}
                onRetry={pastQuery.isFetchNextPageError ? loadMore : refreshOrders}
              />
            )
          }
          isLoadingMore={pastQuery.isLoading || pastQuery.isFetchingNextPage}
          onEndReached={loadMore}
          onRefresh={refreshOrders}
        />
      )}
    </QueryView>
  );
}

function ExpiredSessionNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Notice tone="warning" message={t('orders.sessionExpired')} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
