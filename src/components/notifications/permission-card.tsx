import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';

import { Button, Card, ListRow } from '@/components/design-system';
import { requestPermission, usePermission } from '@/hooks/use-permission';

type PermissionCardProps = {
  purpose: 'favourites' | 'pro' | 'settings';
  style?: StyleProp<ViewStyle>;
};

/** Offers the notification permission while it is missing. */
export function PermissionCard({ purpose, style }: PermissionCardProps) {
  const { t } = useTranslation();
  const permission = usePermission('systemNotifications');
  if (permission === undefined || permission === 'granted') return null;

  const isBlocked = permission === 'blocked';
  return (
    <Card style={style}>
      <ListRow
        icon="notifications-off-outline"
        iconTone="warning"
        title={t('notifications.permission.title')}
        subtitle={t(`notifications.permission.${purpose}`)}
      />
      <Button
        size="small"
        variant="outline"
        label={t(isBlocked ? 'shell.openSettings' : 'notifications.permission.request')}
        onPress={() =>
          void (isBlocked ? Linking.openSettings() : requestPermission('systemNotifications'))
        }
      />
    </Card>
  );
}
