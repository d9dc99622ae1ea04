export const basket = {
  insteadOf: 'au lieu de',
  collectInStore: 'À retirer en boutique',
  quantity: 'Quantité',
  reserve: 'Réserver',
  insufficientStock: 'Il n’en reste que {{count}}. Réduisez la quantité.',
  seeOtherOffers: 'Voir les autres offres',
  soldOut: {
    label: 'Épuisé',
    message: 'Tous les paniers ont été réservés.',
  },
  ended: {
    label: 'Terminé',
    message: 'Le créneau de retrait de ce panier est passé.',
  },
  withdrawn: {
    label: 'Retiré de la vente',
    message: 'Le commerce a retiré ce panier de la vente.',
  },
};
