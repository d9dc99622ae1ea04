import type * as fr from '../fr';

export const privacy: typeof fr.privacy = {
  section: 'My data',
  export: {
    title: 'Export my data',
    summary: 'A JSON file to save or send',
    pending: 'Preparing the file…',
    failed: 'Export failed',
  },
  deletion: {
    title: 'Delete my account',
    heading: 'This is permanent',
    message: 'A deleted account cannot be recovered.',
    personal: {
      title: 'Your data is erased',
      subtitle:
        'Profile, contact details, messages, favourites, photos and the text of your reviews',
    },
    business: {
      title: 'Your business is removed',
      subtitle: 'Its page, its offers and its bank details',
    },
    accounting: {
      title: 'Receipts stay for 10 years',
      subtitle: 'The law requires it. They name the seller, never the customer',
    },
    confirmation: 'Your account will be deleted at once, on all your devices.',
    confirm: 'Delete permanently',
    done: 'Your account is deleted',
  },
  blocked: {
    heading: 'Not possible yet',
    message: 'So that nobody loses an order or money, this has to end first.',
    disabledReason: 'Available once all of this has ended',
    placedOrders: {
      title_one: '{{count}} order in progress',
      title_other: '{{count}} orders in progress',
      subtitle: 'To collect or to cancel',
    },
    receivedOrders: {
      title_one: '{{count}} customer order',
      title_other: '{{count}} customer orders',
      subtitle: 'To hand over or to cancel',
    },
    disputes: {
      title_one: '{{count}} reported problem',
      title_other: '{{count}} reported problems',
      subtitle: 'Waiting for our decision',
    },
    payouts: {
      title: 'Sales still to be paid to you',
      subtitle: 'Waiting for your last payout',
    },
  },
};
