import type * as fr from '../fr';

export const impact: typeof fr.impact = {
  title: 'Your impact',
  baskets_one: 'basket saved',
  baskets_other: 'baskets saved',
  offline: 'Your totals will show once you are back online.',
  customer: {
    amount: 'saved',
    basis: 'On the baskets you collected, after service fees.',
    empty: 'Collect a first basket to see the food and money you save.',
  },
  shop: {
    amount: 'income recovered',
    basis: 'On collected baskets, after refunds.',
    empty: 'Baskets saved and income recovered will show here after the first pickup.',
  },
};
