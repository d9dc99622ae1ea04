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
import { getMunicipality } from '@/constants/municipalities';
import { spacing } from '@/constants/theme';
import { useFarmCatalog, useRelayPoints } from '@/hooks/farm/use-farm-catalog';
import { calculateDistanceKm } from '@/lib/distance';
import type { RelayPoint, User } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

export function RelayPointsScreen() {
  const catalogQuery = useFarmCatalog();
  const relayPointsQuery = useRelayPoints();
  const catalog = catalogQuery.data;
  const farmer = useCurrentUser();
  const relayPoints =
    farmer && relayPointsQuery.data && sortByDistance(relayPointsQuery.data, farmer);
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

function sortByDistance(relayPoints: RelayPoint[], farmer: User): RelayPoint[] {
  const origin = getMunicipality(farmer.municipalityCode);
  const getDistanceKm = ({ location }: RelayPoint) => calculateDistanceKm(origin, location);
  return [...relayPoints].sort((first, second) => getDistanceKm(first) - getDistanceKm(second));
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
