export const notifications = {
  title: 'Notifications',
  unseen: 'Nouveau',
  unseenCount_one: '{{count}} nouvelle',
  unseenCount_other: '{{count}} nouvelles',
  summary: '{{count}} nouvelles notifications',
  empty: {
    title: 'Rien de nouveau',
    message:
      'Le suivi de vos commandes, vos messages et les paniers de vos favoris arriveront ici.',
  },
  kinds: {
    farmRequest: 'Nouvelles demandes',
    moderation: 'Décisions de modération',
    requestReminder: 'Demandes en attente depuis 24 heures',
    newBasket: 'Nouveaux paniers de mes favoris',
    restock: 'Paniers de nouveau disponibles',
    message: 'Messages',
    farmAnswer: 'Réponses des fermes',
    relayDropOff: 'Arrivées au point relais',
    payment: 'Paiements',
    cancellation: 'Annulations',
    payout: 'Versements',
    partnerAccount: 'Mon compte partenaire',
    refund: 'Remboursements',
    dispute: 'Problèmes signalés',
    review: 'Avis et réponses',
  },
  settings: {
    title: 'Réglages des notifications',
    introduction: 'Choisissez vos alertes. Le reste s’ajoute à votre liste, sans vous déranger.',
    delay:
      'Application fermée, les alertes peuvent arriver en retard : votre téléphone choisit quand les relever.',
    partnerDelay:
      'Application fermée, les alertes peuvent arriver en retard. Vos commandes sont toujours envoyées aussi par e-mail.',
    saveFailed: 'Réglage non enregistré',
  },
  permission: {
    title: 'Les notifications sont désactivées',
    favourites: 'Activez-les pour savoir quand un favori publie un panier.',
    pro: 'Activez-les pour ne manquer ni commande ni message.',
    settings: 'Les alertes ne s’affichent que dans l’application.',
    request: 'Activer les notifications',
  },
  channels: { updates: 'Commandes, messages et favoris', reminders: 'Rappels de retrait' },
};
