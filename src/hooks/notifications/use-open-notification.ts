import { useLinkTo } from '@react-navigation/native';

import type { NotificationTarget } from '@/services/device/system-notifications';

import { useMarkNotificationSeen } from './use-notifications';

export const NOTIFICATION_LIST_PATH = '/notifications';

export function useOpenNotification(): (target: NotificationTarget) => void {
  const linkTo = useLinkTo();
  const markSeen = useMarkNotificationSeen();

  return ({ path, notificationId }) => {
    if (notificationId) markSeen(notificationId);
    try {
      linkTo(path);
    } catch {
      // A newer server can name a screen that this version of the app lacks.
      linkTo(NOTIFICATION_LIST_PATH);
    }
  };
}
