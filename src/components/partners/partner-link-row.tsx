import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/design-system';

type PartnerLinkRowProps = { partnerId: string; title: string; subtitle?: string };

export function PartnerLinkRow({ partnerId, title, subtitle }: PartnerLinkRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="storefront-outline"
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Partner', { partnerId }, { pop: true })}
    />
  );
}
