import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/design-system';

type PartnerLinkRowProps = { partnerId: string; name: string; subtitle: string };

export function PartnerLinkRow({ partnerId, name, subtitle }: PartnerLinkRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow icon="storefront-outline" title={name} subtitle={subtitle} onPress={() => navigation.navigate('Partner', { partnerId }, { pop: true })} />
  );
}
