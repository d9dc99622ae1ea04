import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeading } from '@/components/design-system';

import { DataExportRow } from './data-export-row';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading title={t('privacy.section')} />
      <RowGroup>
        <DataExportRow />
        <ListRow
          icon="trash-outline"
          iconTone="danger"
          title={t('privacy.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
