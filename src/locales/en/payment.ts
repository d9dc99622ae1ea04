import type * as fr from '../fr';

export const payment: typeof fr.payment = {
  cardNumber: 'Card number',
  expiry: 'Expiry date',
  expiryPlaceholder: 'MM / YY',
  securityCode: 'Security code',
  pay: 'Pay {{total}}',
  noWithdrawal: 'Perishable goods carry no right of withdrawal.',
  checking: {
    title: 'Your payment is being checked',
    message: 'The bank is slow to answer. This page will update by itself.',
  },
  errors: {
    number: 'Enter the full card number.',
    expiry: 'Enter the month and the year.',
    expired: 'This card has expired.',
    securityCode: 'Enter the 3 or 4 digits.',
  },
  failures: {
    card_declined: 'Your card was declined and nothing was charged. Try another card.',
    gateway_timeout: 'The payment did not go through and nothing was charged. You can try again.',
    order_unavailable: 'The order ended during the payment. You are refunded in full.',
    tokenization: 'This card could not be verified. Check the details and try again.',
  },
};
