import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeading } from '@/components/design-system';

export function InformationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t('account.information')} />
      <RowGroup>
        <ListRow
          icon="help-circle-outline"
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('account.legal.terms')}
          onPress={() => navigation.navigate('LegalDocument', { documentName: 'terms' })}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('account.legal.privacy')}
          onPress={() => navigation.navigate('LegalDocument', { documentName: 'privacy' })}
        />
      </RowGroup>
    </>
  );
}
