import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeading } from '@/components/design-system';
import { useCapabilities } from '@/hooks/use-capabilities';

export function BusinessSettingsMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWhatsAppAvailable = useCapabilities()?.whatsAppAvailable;

  return (
    <>
      <SectionHeading title={t('business.settings')} />
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          title={t('business.profile.title')}
          subtitle={t('business.profile.summary')}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <ListRow
          icon="card-outline"
          title={t('business.bank.title')}
          subtitle={t('business.bank.summary')}
          onPress={() => navigation.navigate('BankAccount')}
        />
        {isWhatsAppAvailable && (
          <ListRow
            icon="logo-whatsapp"
            title={t('whatsApp.title')}
            subtitle={t('whatsApp.summary')}
            onPress={() => navigation.navigate('WhatsAppLink')}
          />
        )}
      </RowGroup>
    </>
  );
}
