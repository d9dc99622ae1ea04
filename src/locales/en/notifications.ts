import type * as fr from '../fr';

export const notifications: typeof fr.notifications = {
  title: 'Notifications',
  unseen: 'New',
  unseenCount_one: '{{count}} new',
  unseenCount_other: '{{count}} new',
  summary: '{{count}} new notifications',
  empty: {
    title: 'Nothing new yet',
    message: 'News of your orders, your messages and your favourites’ baskets will appear here.',
  },
  kinds: {
    farmRequest: 'New requests',
    moderation: 'Moderation decisions',
    requestReminder: 'Requests waiting for 24 hours',
    newBasket: 'New baskets from my favourites',
    restock: 'Baskets back in stock',
    message: 'Messages',
    farmAnswer: 'Farmers’ answers',
    relayDropOff: 'Arrivals at a relay point',
    payment: 'Payments',
    cancellation: 'Cancellations',
    payout: 'Payouts',
    partnerAccount: 'My partner account',
    refund: 'Refunds',
    dispute: 'Reported problems',
    review: 'Reviews and replies',
  },
  settings: {
    title: 'Notification settings',
    introduction: 'Choose what alerts you. The rest still appears in your list, silently.',
    delay: 'While the app is closed, alerts can be late: your phone decides when it checks.',
    partnerDelay:
      'While the app is closed, alerts can be late. Your orders are always sent by email too.',
    saveFailed: 'Setting not saved',
  },
  permission: {
    title: 'Notifications are off',
    favourites: 'Turn them on to hear when a favourite publishes a basket.',
    pro: 'Turn them on to hear about new orders and messages.',
    settings: 'You only see alerts while the app is open.',
    request: 'Turn on notifications',
  },
  channels: { updates: 'Orders, messages and favourites', reminders: 'Pickup reminders' },
};
