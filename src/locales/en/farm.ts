import type * as fr from '../fr';

export const farm: typeof fr.farm = {
  handoverModes: { farm: 'Farm pickup', relay: 'Relay point', delivery: 'Delivery' },
  shortHandoverModes: { farm: 'Farm', relay: 'Relay', delivery: 'Delivery' },
  openingHours: 'Open: {{hours}}',
  free: 'Free',
  unavailable: 'Unavailable',
  preOrder: 'Pre-order · from {{date}}',
  card: {
    nextHandover: 'Next handover {{day}}',
    from: 'from',
  },
  page: {
    products: 'This week’s harvest',
    add: 'Add {{name}}',
    handover: 'Getting your order',
    handoverHint: 'The farmer answers within 48 hours. You then choose the handover and pay.',
    modeFee: '{{mode}}: {{fee}}',
    write: 'Write to the farm',
    noFee: 'free',
    lowestFee: 'from {{fee}}',
    noDelivery: 'No delivery to {{municipality}}',
    closed: 'This farm is not taking requests at the moment.',
  },
  request: {
    send: 'Send request',
    estimate_one: '{{count}} product, before fees',
    estimate_other: '{{count}} products, before fees',
    empty: 'Choose at least one product',
    tooManyLines: 'At most {{limit}} products in one request',
    closed: 'Closed to requests for now',
    acknowledge: 'Got it',
    dropped_one: '{{names}} is no longer available and was removed from your request.',
    dropped_other: '{{names}} are no longer available and were removed from your request.',
    preOrder: 'With a pre-order, the whole order is handed over from {{date}}.',
  },
};
