export const partnerProfile = {
  legalIdentity: 'Vendu par {{legalName}} · SIRET {{siret}}',
};
