import type * as fr from '../fr';

export const partnerProfile: typeof fr.partnerProfile = {
  legalIdentity: 'Sold by {{legalName}} · SIRET {{siret}}',
};
