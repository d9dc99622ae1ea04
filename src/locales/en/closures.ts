import type * as fr from '../fr';

export const closures: typeof fr.closures = {
  title: 'Closures',
  menuHint: 'Holidays and closed days',
  add: 'Add a closure',
  emptyTitle: 'No closure planned',
  emptyMessage:
    'Holidays, carnival, building work? Add your dates, and your page will say when you reopen.',
  singleDay: 'Closed on {{firstDay}}',
  range: 'Closed from {{firstDay}} to {{lastDay}}',
  reopening: 'Reopens {{day}}',
  form: {
    shopHint: 'No recurring basket is published for these days.',
    farmHint:
      'No handover is offered on these days. Customers can still order for after you reopen.',
    firstDay: 'First closed day',
    lastDay: 'Last closed day',
    preview: 'What customers will see',
    saved: 'Closure saved',
  },
  overlap: {
    title: 'Already on these dates: {{counts}}',
    basketCount_one: '{{count}} offer',
    basketCount_other: '{{count}} offers',
    orderCount_one: '{{count}} order',
    orderCount_other: '{{count}} orders',
    shopMessage:
      'A closure cancels nothing. If nobody will be there, stop the sale and cancel the orders.',
    farmMessage:
      'A closure cancels nothing. Hand over as planned, or write to the customer and cancel.',
    openOffers: 'See my offers',
    openOrders: 'See my orders',
  },
  removal: {
    label: 'Remove: {{range}}',
    title: 'Reopen on these days?',
    message: 'The closure is removed, and your usual schedule applies again.',
    confirm: 'Yes, reopen',
    success: 'Closure removed',
  },
};
