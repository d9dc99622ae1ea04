export const impact = {
  title: 'Votre impact',
  baskets_one: 'panier sauvé',
  baskets_other: 'paniers sauvés',
  offline: 'Vos totaux s’afficheront au retour de la connexion.',
  customer: {
    amount: 'd’économies',
    basis: 'Sur vos paniers retirés, frais de service déduits.',
    empty: 'Retirez un premier panier pour voir ici ce que vous sauvez et économisez.',
  },
  shop: {
    amount: 'de ventes en plus',
    basis: 'Sur les paniers retirés, remboursements déduits.',
    empty: 'Vos paniers sauvés et vos ventes s’afficheront ici dès le premier retrait.',
  },
};
