export const disputes = {
  title: 'Problème signalé',
  toAnswer: 'À traiter',
  decision: 'Décision de Katouri',
  writeToSeller: 'Écrire au vendeur',
  replyMessage: 'Le client et Katouri liront votre réponse. Vous ne pouvez répondre qu’une fois.',
  statuses: {
    open: 'En cours d’examen',
    refunded: 'Remboursé',
    partiallyRefunded: 'Remboursé en partie',
    rejected: 'Sans remboursement',
  },
  reasons: {
    notReceived: 'Commande non reçue',
    incomplete: 'Commande incomplète',
    poorQuality: 'Produits abîmés ou périmés',
    notAsDescribed: 'Contenu différent de l’annonce',
    other: 'Autre problème',
  },
  form: {
    title: 'Signaler un problème',
    reason: 'Quel est le problème\u00A0?',
    reasonRequired: 'Choisissez le problème.',
    description: 'Que s’est-il passé\u00A0?',
    descriptionHint:
      'Un seul signalement par commande. Le vendeur le lira, et Katouri pourra consulter vos échanges avec lui.',
    descriptionRequired: 'Décrivez le problème en quelques mots.',
    photoHint: 'Seuls vous, le vendeur et Katouri la verrez.',
    send: 'Envoyer le signalement',
    sent: 'Signalement envoyé',
  },
  outcomes: {
    customer: {
      open: 'Katouri examine votre signalement. Vous recevrez une notification dès la décision.',
      refunded: 'Remboursement de {{amount}} sur votre carte. Cela peut prendre quelques jours.',
      partiallyRefunded:
        'Remboursement de {{amount}} sur votre carte. Cela peut prendre quelques jours.',
      rejected: 'Votre signalement est clos sans remboursement.',
    },
    partner: {
      open: 'Katouri examine ce signalement. La commande n’entre dans aucun versement avant la décision.',
      refunded: 'Le client récupère {{amount}}. Cette commande ne vous est pas payée.',
      partiallyRefunded: 'Le client récupère {{amount}}, à déduire de votre part.',
      rejected: 'Le signalement est clos. Rien n’est déduit de votre part.',
    },
  },
  received: {
    title: 'Problèmes signalés',
    menu: 'Réponses et décisions',
    emptyTitle: 'Aucun problème signalé',
    emptyMessage:
      'Si un client signale un problème sur une commande, vous pourrez lui répondre ici.',
  },
};
