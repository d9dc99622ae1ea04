import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/design-system';

export function BlockedContactsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="ban-outline"
      title={t('moderation.blocked.title')}
      onPress={() => navigation.navigate('BlockedContacts')}
    />
  );
}
