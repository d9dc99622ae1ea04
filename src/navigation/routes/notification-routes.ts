import { createNativeStackScreen } from '@react-navigation/native-stack';

import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { NotificationSettingsScreen } from '@/screens/notifications/notification-settings-screen';
import { NotificationsScreen } from '@/screens/notifications/notifications-screen';

export const notificationRoutes = {
  Notifications: createNativeStackScreen({
    screen: NotificationsScreen,
    layout: requireAccount,
    linking: 'notifications',
    options: () => ({ title: i18n.t('notifications.title') }),
  }),
  NotificationSettings: createNativeStackScreen({
    screen: NotificationSettingsScreen,
    layout: requireAccount,
    linking: 'notifications/settings',
    options: () => ({ title: i18n.t('notifications.settings.title') }),
  }),
};
