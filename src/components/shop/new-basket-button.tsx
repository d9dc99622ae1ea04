import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { useCurrentUser } from '@/stores/session-store';

/** The compact button belongs to the dashboard, which explains a suspension itself. */
export function NewBasketButton({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspended = useCurrentUser()?.partner?.status === 'suspended';
  return (
    <Button
      icon="add"
      variant={isCompact ? 'outline' : 'primary'}
      label={t(isCompact ? 'shop.actions.publish' : 'basketForm.newTitle')}
      disabled={isSuspended}
      disabledReason={isSuspended && !isCompact ? t('pro.suspended.title') : undefined}
      onPress={() => navigation.navigate('NewBasket')}
    />
  );
}
