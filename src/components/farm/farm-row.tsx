import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/design-system';
import type { FarmSummary } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { formatMainProducts } from './farm-card';

type FarmRowProps = { farm: FarmSummary; detail: string; isTruncated?: boolean };

export function FarmRow({ farm, detail, isTruncated }: FarmRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      photoUri={resolveServerUrl(farm.photo.cardUrl)}
      title={farm.name}
      subtitle={formatMainProducts(farm.productNames)}
      detail={detail}
      isTruncated={isTruncated}
      onPress={() => navigation.navigate('Partner', { partnerId: farm.id })}
    />
  );
}
