export const closures = {
  title: 'Fermetures',
  menuHint: 'Congés et jours de fermeture',
  add: 'Ajouter une fermeture',
  emptyTitle: 'Aucune fermeture prévue',
  emptyMessage:
    'Congés, carnaval, travaux ? Indiquez vos dates : votre page annoncera la réouverture.',
  singleDay: 'Fermé le {{firstDay}}',
  range: 'Fermé du {{firstDay}} au {{lastDay}}',
  reopening: 'Réouverture {{day}}',
  form: {
    shopHint: 'Pendant la fermeture, vos paniers récurrents ne sont pas mis en vente.',
    farmHint:
      'Aucune remise n’est proposée ces jours-là. Vos clients peuvent toujours commander pour la réouverture.',
    firstDay: 'Premier jour de fermeture',
    lastDay: 'Dernier jour de fermeture',
    preview: 'Ce que verront vos clients',
    saved: 'Fermeture enregistrée',
  },
  overlap: {
    title: 'Déjà à ces dates : {{counts}}',
    basketCount_one: '{{count}} offre',
    basketCount_other: '{{count}} offres',
    orderCount_one: '{{count}} commande',
    orderCount_other: '{{count}} commandes',
    shopMessage:
      'Une fermeture n’annule rien. Si personne n’est là, arrêtez la vente et annulez les commandes.',
    farmMessage:
      'Une fermeture n’annule rien. Assurez la remise comme prévu, ou prévenez le client et annulez.',
    openOffers: 'Voir mes offres',
    openOrders: 'Voir mes commandes',
  },
  removal: {
    label: 'Supprimer : {{range}}',
    title: 'Rouvrir à ces dates ?',
    message: 'La fermeture est supprimée et vos horaires habituels s’appliquent de nouveau.',
    confirm: 'Oui, rouvrir',
    success: 'Fermeture supprimée',
  },
};
