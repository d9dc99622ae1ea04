import type * as fr from '../fr';

export const restock: typeof fr.restock = {
  subscribe: 'Notify me if it comes back',
  subscribed: 'Alert on',
  hint: 'We will tell you if it comes back.',
  hintWithoutPermission: 'Notifications are off: it only shows while the app is open.',
  unsubscribe: 'Cancel the alert',
  saveFailed: 'Alert not changed',
};
