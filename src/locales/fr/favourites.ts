export const favourites = {
  title: 'Favoris',
  open: 'Voir mes favoris',
  add: 'Ajouter {{name}} aux favoris',
  remove: 'Retirer {{name}} des favoris',
  added: 'Ajouté aux favoris',
  removed: 'Retiré des favoris',
  saveFailed: 'Favoris non modifiés',
  signIn: 'Suivez vos commerces et vos fermes, et recevez une alerte à chaque nouveau panier.',
  types: { shop: 'Commerce', farm: 'Ferme' },
  noOffers: {
    shop: 'Pas de panier pour le moment. Nous vous signalerons le prochain.',
    farm: 'Rien à commander pour le moment.',
  },
  empty: {
    title: 'Pas encore de favori',
    message:
      'Touchez le cœur d’un commerce ou d’une ferme pour le retrouver ici et suivre les nouveaux paniers.',
    browse: 'Voir les offres',
  },
};
