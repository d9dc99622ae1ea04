import type * as fr from '../fr';

export const shop: typeof fr.shop = {
  published: 'Basket published',
  basketCount_one: '{{count}} basket',
  basketCount_other: '{{count}} baskets',
  counts: {
    toHandOver: 'to hand over',
    collected_one: 'collected',
    collected_other: 'collected',
    onSale: 'on sale',
  },
  menu: { offers: 'Current baskets, drafts and history', pickups: 'Validate a customer’s code' },
  reservations: {
    title: 'Today’s reservations',
    emptyTitle: 'No reservations yet',
    emptyMessage: 'Publish your surplus: paid orders will show here.',
    showAll: 'Show all {{total}} reservations',
    showFewer: 'Show fewer',
  },
  statuses: {
    draft: 'Draft',
    published: 'On sale',
    soldOut: 'Sold out',
    expired: 'Ended',
    withdrawn: 'Sale stopped',
  },
  offers: {
    title: 'Offers',
    reserved_one: '{{count}} of {{quantity}} reserved',
    reserved_other: '{{count}} of {{quantity}} reserved',
    offline: 'Changing or publishing a basket needs a connection.',
    active: {
      label: 'Active',
      emptyTitle: 'No baskets on sale',
      emptyMessage: 'Anything left unsold? A photo, a price and a slot are all it takes.',
    },
    past: {
      label: 'Past',
      emptyTitle: 'No past offers',
      emptyMessage: 'Your ended baskets will be here, ready to publish again.',
    },
  },
  actions: {
    publish: 'Publish',
    republish: 'Publish again',
    copy: 'Duplicate and adjust',
    edit: 'Edit',
    changeQuantity: 'Change the quantity',
    withdraw: 'Stop selling',
    cancelOrders: 'Cancel orders',
    delete: 'Delete the draft',
  },
  republish: {
    likeYesterday: 'Like yesterday?',
    likeLastTime: 'Like last time?',
    question: 'Publish it again?',
    message: 'It goes on sale right away, at {{price}}.',
    editFirst: 'Edit before publishing',
    slotStarted: 'That slot has already started. Check the new slot, then try again.',
  },
  changeQuantity: {
    message_zero: 'The basket will show as sold out.',
    message_one: '{{count}} basket will be left to sell.',
    message_other: '{{count}} baskets will be left to sell.',
    success: 'Quantity saved',
  },
  withdraw: {
    message:
      '“{{title}}” will no longer be offered. Paid orders are still to be handed over; unpaid reservations are cancelled.',
    confirm: 'Yes, stop selling',
    success: 'The basket is no longer on sale',
  },
  delete: {
    message: '“{{title}}” will be deleted for good.',
    confirm: 'Yes, delete',
    success: 'Draft deleted',
  },
  cancelOrders: {
    message_one:
      '{{count}} order will be cancelled and “{{title}}” will no longer be sold. Any payment is refunded in full.',
    message_other:
      '{{count}} orders will be cancelled and “{{title}}” will no longer be sold. Any payment is refunded in full.',
    confirm: 'Cancel and refund',
    success: 'Orders cancelled and refunded',
  },
};
