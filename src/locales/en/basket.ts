import type * as fr from '../fr';

export const basket: typeof fr.basket = {
  insteadOf: 'instead of',
  collectInStore: 'Collect in store',
  quantity: 'Quantity',
  reserve: 'Reserve',
  insufficientStock: 'Only {{count}} left. Reduce the quantity.',
  seeOtherOffers: 'See other offers',
  soldOut: {
    label: 'Sold out',
    message: 'Every basket has been reserved.',
  },
  ended: {
    label: 'Ended',
    message: 'The pickup slot for this basket has ended.',
  },
  withdrawn: {
    label: 'Withdrawn',
    message: 'The shop has stopped selling this basket.',
  },
};
