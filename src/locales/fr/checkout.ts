export const checkout = {
  title: 'Paiement',
  heldFor_one: 'Panier gardé pour vous encore',
  heldFor_other: 'Paniers gardés pour vous encore',
  resume: 'Reprendre le paiement',
  holdEnded: 'Le panier n’est plus gardé pour vous.',
  backToBasket: 'Revoir le panier',
  terms: {
    freeCancellation: 'Annulation gratuite jusqu’à {{time}} {{day}}.',
    noCancellation:
      'Le retrait est proche : une fois payée, la commande ne peut plus être annulée.',
    noShow: 'Un panier non retiré n’est pas remboursé.',
  },
};
