import type * as fr from '../fr';

export const favourites: typeof fr.favourites = {
  title: 'Favourites',
  open: 'See favourites',
  add: 'Add {{name}} to favourites',
  remove: 'Remove {{name}} from favourites',
  added: 'Added to favourites',
  removed: 'Removed from favourites',
  saveFailed: 'Favourites not changed',
  signIn: 'Follow your shops and farms, and hear when a new basket is published.',
  types: { shop: 'Shop', farm: 'Farm' },
  noOffers: {
    shop: 'No basket right now. We will tell you about the next one.',
    farm: 'Nothing to order right now.',
  },
  empty: {
    title: 'No favourites yet',
    message: 'Tap the heart on a shop or a farm to keep it here, and hear about new baskets.',
    browse: 'See offers',
  },
};
