import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadFailure } from '@/components/common/load-failure';
import { QueryView } from '@/components/common/query-view';
import {
  EmptyState,
  ListSkeleton,
  RefreshableList,
  SectionHeading,
  SegmentedControl,
} from '@/components/design-system';
import { ReceivedOrderCard } from '@/components/farm-orders/received-order-card';
import { RejectedChanges } from '@/components/farm-orders/rejected-changes';
import { spacing } from '@/constants/theme';
import { useFarmOrders } from '@/hooks/farm-orders/use-farm-order-queries';
import { useRemainingPages } from '@/hooks/use-remaining-pages';
import { hasFarmDetails } from '@/lib/farm-orders';
import type { FarmOrderStage, Order } from '@/services/api/generated';
import { loadNextPage } from '@/services/api/query-options';

const tabIcons = { toHandOver: 'time-outline', completed: 'checkmark-done' } as const;
const tabStages = ['toHandOver', 'completed'] as const;

export function FarmOrdersScreen() {
  const { t } = useTranslation();
  const [tabStage, setTabStage] = useState<(typeof tabStages)[number]>('toHandOver');
  const toAnswerQuery = useFarmOrders('toAnswer');
  const awaitingPaymentQuery = useFarmOrders('awaitingPayment');
  const tabQuery = useFarmOrders(tabStage);
  useRemainingPages(toAnswerQuery);
  useRemainingPages(awaitingPaymentQuery);

  const queries = [toAnswerQuery, awaitingPaymentQuery, tabQuery];
  const refreshOrders = () => Promise.all(queries.map((query) => query.refetch()));
  const error = queries.find((query) => query.error)?.error;

  const loadMore = () => loadNextPage(tabQuery);

  const header = (
    <View style={styles.header}>
      <RejectedChanges />
      <StageSection stage="toAnswer" orders={toAnswerQuery.data} />
      <StageSection stage="awaitingPayment" orders={awaitingPaymentQuery.data} />
      <SegmentedControl
        label={t('farmOrders.list.title')}
        options={tabStages.map((stage) => ({
          value: stage,
          label: t(`farmOrders.list.stages.${stage}`),
          icon: tabIcons[stage],
        }))}
        value={tabStage}
        onChange={setTabStage}
      />
    </View>
  );
  const emptyTab = (
    <QueryView
      query={{ ...tabQuery, refetch: refreshOrders }}
      skeleton={
        <View style={styles.skeleton}>
          <ListSkeleton />
        </View>
      }
    >
      {() => (
        <EmptyState
          icon={tabIcons[tabStage]}
          title={t(`farmOrders.list.empty.${tabStage}.title`)}
          message={t(`farmOrders.list.empty.${tabStage}.message`)}
        />
      )}
    </QueryView>
  );
  const retryLoad = tabQuery.isFetchNextPageError ? loadMore : refreshOrders;

  return (
    <RefreshableList
      data={tabQuery.data?.filter(hasFarmDetails)}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => <ReceivedOrderCard order={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyTab}
      ListFooterComponent={
        tabQuery.data && error && <LoadFailure error={error} onRetry={retryLoad} />
      }
      isLoadingMore={tabQuery.isFetchingNextPage}
      onEndReached={loadMore}
      onRefresh={refreshOrders}
    />
  );
}

function StageSection({ stage, orders = [] }: { stage: FarmOrderStage; orders?: Order[] }) {
  const { t } = useTranslation();
  if (orders.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t(`farmOrders.list.stages.${stage}`)} />
      {orders.filter(hasFarmDetails).map((order) => (
        <ReceivedOrderCard key={order.id} order={order} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingBottom: spacing.md },
  // The list and the skeleton each have the screen's padding.
  skeleton: { margin: -spacing.lg },
  section: { gap: spacing.md },
});
