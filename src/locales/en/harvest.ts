import type * as fr from '../fr';

export const harvest: typeof fr.harvest = {
  title: 'Harvest list',
  hint: 'What to harvest and pack, day by day',
  day: 'Handover day',
  totals: 'To harvest',
  packing: 'To pack',
  orderCount_one: '{{count}} order',
  orderCount_other: '{{count}} orders',
  basis: 'Only paid orders that are still to be handed over count.',
  overdue: 'This day has passed. Mark these orders as done, or cancel them.',
  share: 'Share the list',
  empty: {
    title: 'Nothing to harvest',
    message: 'Quantities add up here as soon as a customer pays for an order.',
    action: 'See the orders',
  },
  text: { title: 'Harvest for {{day}}', product: '• {{name}}: {{quantity}}' },
};
