import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import {
  CatalogFormSkeleton,
  MissingItemState,
} from '@/components/farm-catalog/catalog-form-states';
import { HandoverOptionForm } from '@/components/farm-catalog/handover-option-form';
import { useRelayPoints } from '@/hooks/farm/use-farm-catalog';

export function FarmPickupFormScreen() {
  return <HandoverOptionForm mode="farm" />;
}

export function DeliveryFormScreen() {
  return <HandoverOptionForm mode="delivery" />;
}

export function RelayPointFormScreen({ route }: StaticScreenProps<{ relayPointId: string }>) {
  const { t } = useTranslation();
  const query = useRelayPoints();
  const relayPoint = query.data?.find(({ id }) => id === route.params.relayPointId);

  return (
    <QueryView query={query} skeleton={<CatalogFormSkeleton />}>
      {() =>
        relayPoint ? (
          <HandoverOptionForm mode="relay" relayPoint={relayPoint} />
        ) : (
          <MissingItemState title={t('farmCatalog.relayPoints.missing')} />
        )
      }
    </QueryView>
  );
}
