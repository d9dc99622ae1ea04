export const home = {
  sort: {
    title: 'Trier par',
    distance: 'Distance',
    pickupTime: 'Heure de retrait',
    pickupTimeShort: 'Horaire',
    price: 'Prix',
    noPosition:
      'Sans votre position, le tri part de votre commune et les distances ne s’affichent pas.',
  },
  empty: {
    title: 'Pas encore d’offre près de chez vous',
    message: 'Revenez un peu plus tard, ou regardez dans une autre commune.',
    changeMunicipality: 'Changer de commune',
  },
  basket: {
    lowStock: 'Plus que {{count}}',
    available: '{{count}} disponibles',
    soldOut: 'Épuisé',
    prices: '{{price}} au lieu de {{originalValue}}',
  },
};
