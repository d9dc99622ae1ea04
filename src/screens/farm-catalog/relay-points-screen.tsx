import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import {
  Button,
  EmptyState,
  ListSkeleton,
  RefreshableList,
  Text,
} from '@/components/design-system';
import { OwnHandoverCard } from '@/components/farm-catalog/own-handover-card';
import { spacing } from '@/constants/theme';
import { useFarmCatalog, useRelayPoints } from '@/hooks/farm/use-farm-catalog';

export function RelayPointsScreen() {
  const catalogQuery = useFarmCatalog();
  const relayPointsQuery = useRelayPoints();
  const catalog = catalogQuery.data;
  const relayPoints = relayPointsQuery.data;
  const query = {
    data: catalog && relayPoints && { catalog, relayPoints },
    error: catalogQuery.error ?? relayPointsQuery.error,
    refetch: () => Promise.all([catalogQuery.refetch(), relayPointsQuery.refetch()]),
  };

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(data) => (
        <RefreshableList
          data={data.relayPoints}
          keyExtractor={(relayPoint) => relayPoint.id}
          renderItem={({ item }) => (
            <OwnHandoverCard catalog={data.catalog} mode="relay" relayPoint={item} />
          )}
          ListHeaderComponent={data.relayPoints.length > 0 ? RelayPointsHint : null}
          ListEmptyComponent={NoRelayPointsState}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

function RelayPointsHint() {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="secondaryText" style={styles.hint}>
      {t('farmCatalog.relayPoints.hint')}
    </Text>
  );
}

function NoRelayPointsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="cube-outline"
      title={t('farmCatalog.relayPoints.emptyTitle')}
      message={t('farmCatalog.relayPoints.emptyMessage')}
    >
      <Button
        label={t('farmCatalog.listing.handoverOption.action')}
        onPress={() => navigation.navigate('HandoverSettings', undefined, { pop: true })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.md },
});
