import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Button, ListSkeleton, ScrollScreen, SectionHeading } from '@/components/design-system';
import { ListingNotice } from '@/components/farm-catalog/listing-notice';
import { OwnHandoverCard } from '@/components/farm-catalog/own-handover-card';
import { useFarmCatalog } from '@/hooks/farm/use-farm-catalog';

export function HandoverSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFarmCatalog();

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(catalog) => (
        <ScrollScreen onRefresh={query.refetch}>
          <ListingNotice />
          <OwnHandoverCard
            catalog={catalog}
            mode="farm"
            description={t('farmCatalog.handover.farmDescription')}
          />
          <OwnHandoverCard
            catalog={catalog}
            mode="delivery"
            description={t('farmCatalog.handover.deliveryDescription')}
          />
          <SectionHeading title={t('farmCatalog.relayPoints.title')} />
          {catalog.handoverOptions
            .filter((option) => option.mode === 'relay')
            .map(({ id, relayPoint }) => (
              <OwnHandoverCard key={id} catalog={catalog} mode="relay" relayPoint={relayPoint} />
            ))}
          <Button
            variant="outline"
            icon="add"
            label={t('farmCatalog.relayPoints.choose')}
            onPress={() => navigation.navigate('RelayPoints')}
          />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
