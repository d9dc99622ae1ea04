import type * as fr from '../fr';

export const home: typeof fr.home = {
  sort: {
    title: 'Sort by',
    distance: 'Distance',
    pickupTime: 'Pickup time',
    pickupTimeShort: 'Time',
    price: 'Price',
    noPosition:
      'Without your location, sorting starts from your municipality and distances are hidden.',
  },
  empty: {
    title: 'No offers near you yet',
    message: 'Come back a little later, or look in another municipality.',
    changeMunicipality: 'Change municipality',
  },
  basket: {
    lowStock: 'Only {{count}} left',
    available: '{{count}} available',
    soldOut: 'Sold out',
    prices: '{{price}} instead of {{originalValue}}',
  },
};
