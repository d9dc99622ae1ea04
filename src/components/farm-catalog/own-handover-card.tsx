import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/design-system';
import { HandoverCard } from '@/components/farm/handover-card';
import { findHandoverOption, type HandoverOptionKey } from '@/lib/handover-options';
import type { FarmCatalog } from '@/services/api/generated';

type OwnHandoverCardProps = HandoverOptionKey & { catalog: FarmCatalog; description?: string };

/** Shows whether the farm offers an option, and opens its form. */
export function OwnHandoverCard({ catalog, description, ...optionKey }: OwnHandoverCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const option = findHandoverOption(catalog, optionKey);
  const badge = option ? (
    <Badge tone="success" icon="checkmark-circle" label={t('farmCatalog.handover.offered')} />
  ) : (
    <Badge icon="remove-circle-outline" label={t('farmCatalog.handover.notOffered')} />
  );

  function openForm() {
    const { mode, relayPoint } = optionKey;
    if (relayPoint) navigation.navigate('RelayPointForm', { relayPointId: relayPoint.id });
    else navigation.navigate(mode === 'delivery' ? 'DeliveryForm' : 'FarmPickupForm');
  }

  return (
    <HandoverCard
      option={option ?? optionKey}
      description={description}
      badge={badge}
      isSelected={option !== undefined}
      onPress={openForm}
    />
  );
}
