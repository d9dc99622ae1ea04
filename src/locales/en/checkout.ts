import type * as fr from '../fr';

export const checkout: typeof fr.checkout = {
  title: 'Checkout',
  heldFor_one: 'Basket held for you for another',
  heldFor_other: 'Baskets held for you for another',
  resume: 'Continue to payment',
  holdEnded: 'The basket is no longer held for you.',
  backToBasket: 'Back to the basket',
  terms: {
    freeCancellation: 'Free cancellation until {{time}} {{day}}.',
    noCancellation: 'Pickup is soon, so the order cannot be cancelled once paid.',
    noShow: 'A basket that is not collected is not refunded.',
  },
};
