export const moderation = {
  report: {
    short: 'Signaler',
    titles: {
      basket: 'Signaler ce panier',
      product: 'Signaler un produit',
      review: 'Signaler cet avis',
      reviewReply: 'Signaler cette réponse',
      message: 'Signaler un message',
    },
    message: 'L’équipe Katouri examine chaque signalement. L’auteur ne saura pas qui l’a envoyé.',
    showMore: 'Voir plus',
    reason: 'Quel est le problème\u00a0?',
    reasonRequired: 'Choisissez une raison.',
    reasons: {
      offensive: 'Injurieux ou choquant',
      misleading: 'Faux ou trompeur',
      unsafe: 'Dangereux ou interdit',
      spam: 'Publicité ou arnaque',
      other: 'Autre raison',
    },
    details: 'Précisions (facultatif)',
    send: 'Envoyer le signalement',
    sent: 'Merci, votre signalement est envoyé',
  },
  conversation: {
    options: 'Options de la conversation',
    removedMessage: 'Ce message a été retiré',
    reportHint: 'L’équipe Katouri le lira, avec ceux qui l’entourent',
  },
  block: {
    action: 'Bloquer',
    hint: 'Ne plus échanger de messages',
    status: 'Contact bloqué',
    title: 'Bloquer {{name}}\u00a0?',
    message:
      'Vous ne pourrez plus vous écrire. Vos commandes continuent et s’affichent toujours ici. Vous pourrez débloquer ce contact à tout moment.',
    notice: 'Vous avez bloqué ce contact. Seules vos commandes s’affichent encore ici.',
  },
  unblock: {
    action: 'Débloquer',
    label: 'Débloquer {{name}}',
    done: 'Vous pouvez de nouveau écrire à {{name}}',
  },
  blocked: {
    title: 'Contacts bloqués',
    since: 'Depuis le {{date}}',
    emptyTitle: 'Aucun contact bloqué',
    emptyMessage: 'Pour bloquer quelqu’un, ouvrez les options de votre conversation.',
    openMessages: 'Voir mes messages',
  },
  suspension: { reason: 'Motif\u00a0: {{reason}}', help: 'Contacter Katouri' },
};
