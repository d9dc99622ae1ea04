export const partnerProfile = {
  legalIdentity: 'Vendu par {{legalName}} · SIRET {{siret}}',
  open: { surplus: 'Voir le commerce', farm: 'Voir la ferme' },
  baskets: 'Paniers du moment',
  noBaskets:
    'Aucun panier pour le moment. Avec ce commerce en favori, vous serez prévenu du prochain.',
  address: 'Adresse',
  writeToShop: 'Écrire au commerce',
};
