import type * as fr from '../fr';

export const receipt: typeof fr.receipt = {
  title: 'Receipt',
  open: 'See the receipt',
  number: 'Receipt no. {{number}}',
  paidAt: 'Paid by card on {{date}}',
  refundPending: 'Refund in progress',
  refunded: 'Refunded on {{date}}',
  soldBy: 'Sold by {{name}}',
  orderedBy: 'Ordered by {{name}}',
};
