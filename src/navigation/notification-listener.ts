import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components/design-system';
import { getKindIcon } from '@/components/notifications/notification-kinds';
import { getNotificationTarget } from '@/hooks/notifications/delivery';
import { useIncomingNotifications } from '@/hooks/notifications/use-incoming-notifications';
import { useMarkNotificationSeen } from '@/hooks/notifications/use-notifications';
import {
  NOTIFICATION_LIST_PATH,
  useOpenNotification,
} from '@/hooks/notifications/use-open-notification';
import { i18n } from '@/lib/i18n';
import type { Notification } from '@/services/api/generated';
import { getAppServices } from '@/services/app-services';
import type { NotificationTarget } from '@/services/device/system-notifications';

import { navigationRef } from './navigation-ref';

function isConversationOnScreen({ conversationId }: Notification): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Conversation' && route.params.conversationId === conversationId;
}

function showNotificationToast(
  notifications: Notification[],
  openNotification: (target: NotificationTarget) => void,
): void {
  const [newest] = notifications;
  if (notifications.length > 1) {
    showToast(notifications.map(({ title }) => title).join(' · '), {
      title: i18n.t('notifications.summary', { count: notifications.length }),
      icon: 'notifications-outline',
      onPress: () => openNotification({ path: NOTIFICATION_LIST_PATH }),
    });
  } else if (newest) {
    showToast(newest.body, {
      title: newest.title,
      icon: getKindIcon(newest.kind),
      onPress: () => openNotification(getNotificationTarget(newest)),
    });
  }
}

/** Shows incoming notifications and follows taps. It must mount after the navigator. */
export function NotificationListener() {
  const openNotification = useOpenNotification();
  const markSeen = useMarkNotificationSeen();

  useIncomingNotifications((notifications) => {
    notifications.filter(isConversationOnScreen).forEach(({ id }) => markSeen(id));
    const offScreen = notifications.filter((notification) => !isConversationOnScreen(notification));
    showNotificationToast(offScreen, openNotification);
  });

  const handleTap = useEffectEvent(openNotification);
  useEffect(() => getAppServices().systemNotifications.subscribeToTaps(handleTap), []);

  return null;
}
