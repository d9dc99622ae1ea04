export const farm = {
  handoverModes: { farm: 'À la ferme', relay: 'Point relais', delivery: 'Livraison' },
  free: 'Gratuit',
  unavailable: 'Indisponible',
  preOrder: 'Précommande · dès le {{date}}',
  card: {
    nextHandover: 'Remise {{day}}',
    from: 'dès',
  },
  page: {
    products: 'Récolte de la semaine',
    add: 'Ajouter : {{name}}',
    handover: 'Remise de la commande',
    handoverHint:
      'Vous choisissez le mode de remise et vous payez après la réponse du producteur, sous 48 heures.',
    fees: { farm: 'Ferme : {{fee}}', relay: 'Relais : {{fee}}', delivery: 'Livraison : {{fee}}' },
    noFee: 'gratuit',
    lowestFee: 'dès {{fee}}',
    noDelivery: 'Pas de livraison à {{municipality}}',
    closed: 'Cette ferme ne prend pas de demande pour le moment.',
  },
  request: {
    send: 'Envoyer la demande',
    estimate_one: '{{count}} produit, hors frais',
    estimate_other: '{{count}} produits, hors frais',
    empty: 'Choisissez au moins un produit',
    tooManyLines: 'Au plus {{limit}} produits par demande',
    ownFarm: 'Vous ne pouvez pas commander à votre propre ferme',
    dropped_one: '{{names}} n’est plus disponible et ne figure plus dans votre demande.',
    dropped_other: '{{names}} ne sont plus disponibles et ne figurent plus dans votre demande.',
    preOrder: 'Avec une précommande, toute la commande est remise à partir du {{date}}.',
  },
};
