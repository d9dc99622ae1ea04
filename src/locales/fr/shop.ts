export const shop = {
  published: 'Panier publié',
  basketCount_one: '{{count}} panier',
  basketCount_other: '{{count}} paniers',
  counts: {
    toHandOver: 'à remettre',
    collected_one: 'retiré',
    collected_other: 'retirés',
    onSale: 'en vente',
  },
  menu: { offers: 'En vente, brouillons et historique', pickups: 'Validation des codes clients' },
  reservations: {
    title: 'Réservations du jour',
    emptyTitle: 'Pas encore de réservation',
    emptyMessage: 'Publiez vos invendus : les commandes payées s’afficheront ici.',
    showAll: 'Voir les {{total}} réservations',
    showFewer: 'Voir moins',
  },
  statuses: {
    draft: 'Brouillon',
    published: 'En vente',
    soldOut: 'Épuisé',
    expired: 'Terminé',
    withdrawn: 'Vente arrêtée',
  },
  offers: {
    title: 'Offres',
    reserved_one: '{{count}} réservé sur {{quantity}}',
    reserved_other: '{{count}} réservés sur {{quantity}}',
    offline: 'Il faut une connexion pour modifier ou publier un panier.',
    active: {
      label: 'En cours',
      emptyTitle: 'Aucun panier en vente',
      emptyMessage: 'Il vous reste des invendus ? Une photo, un prix, un créneau, et c’est publié.',
    },
    past: {
      label: 'Passées',
      emptyTitle: 'Aucune offre passée',
      emptyMessage: 'Vos paniers terminés seront ici, prêts à être republiés.',
    },
  },
  actions: {
    publish: 'Publier',
    republish: 'Republier',
    copy: 'Copier et modifier',
    edit: 'Modifier',
    changeQuantity: 'Changer la quantité',
    withdraw: 'Arrêter la vente',
    cancelOrders: 'Annuler les commandes',
    delete: 'Supprimer le brouillon',
  },
  republish: {
    likeYesterday: 'Comme hier ?',
    likeLastTime: 'Comme la dernière fois ?',
    question: 'Republier ce panier ?',
    message: 'Il sera en vente tout de suite, à {{price}}.',
    editFirst: 'Modifier avant de publier',
    slotStarted: 'Ce créneau a déjà commencé. Vérifiez le nouveau créneau, puis réessayez.',
  },
  changeQuantity: {
    message_zero: 'Le panier sera affiché comme épuisé.',
    message_one: 'Il restera {{count}} panier à vendre.',
    message_other: 'Il restera {{count}} paniers à vendre.',
    success: 'Quantité enregistrée',
  },
  withdraw: {
    message:
      '« {{title}} » ne sera plus proposé. Les commandes payées restent à remettre ; les réservations non payées sont annulées.',
    confirm: 'Oui, arrêter la vente',
    success: 'Le panier n’est plus en vente',
  },
  delete: {
    message: '« {{title}} » sera supprimé définitivement.',
    confirm: 'Oui, supprimer',
    success: 'Brouillon supprimé',
  },
  cancelOrders: {
    message_one:
      '{{count}} commande sera annulée et la vente de « {{title}} » s’arrêtera. Tout paiement est remboursé en totalité.',
    message_other:
      '{{count}} commandes seront annulées et la vente de « {{title}} » s’arrêtera. Tout paiement est remboursé en totalité.',
    confirm: 'Annuler et rembourser',
    success: 'Commandes annulées et remboursées',
  },
};
