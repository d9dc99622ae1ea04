import type * as fr from '../fr';

export const partnerProfile: typeof fr.partnerProfile = {
  legalIdentity: 'Sold by {{legalName}} · SIRET {{siret}}',
  open: { surplus: 'See the shop', farm: 'See the farm' },
  baskets: 'Baskets on sale',
  noBaskets:
    'No baskets right now. With this shop in your favourites, you will hear about the next one.',
  address: 'Address',
  writeToShop: 'Write to the shop',
};
