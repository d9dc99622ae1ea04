import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card, ListRow, showToast } from '@/components/design-system';
import { useCapabilities } from '@/hooks/use-capabilities';

export function SupportCard() {
  const { t } = useTranslation();
  const email = useCapabilities()?.supportEmail;
  if (!email) return null;

  const openMailApp = () =>
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast(t('help.noMailApp', { email }), { tone: 'danger' }),
    );

  return (
    <Card fill="primaryTint">
      <ListRow
        icon="mail-outline"
        iconTone="selected"
        title={t('help.contact')}
        subtitle={email}
        onPress={openMailApp}
      />
    </Card>
  );
}
