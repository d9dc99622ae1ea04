import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';

export function SuspensionNotice({ reason }: { reason: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      title={t('pro.suspended.title')}
      message={t('pro.suspended.message')}
      emphasis={reason && t('moderation.suspension.reason', { reason })}
    >
      <Button
        variant="outline"
        size="small"
        label={t('moderation.suspension.help')}
        onPress={() => navigation.navigate('Help')}
      />
    </Notice>
  );
}
