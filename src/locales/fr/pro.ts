export const pro = {
  heading: 'Espace pro · {{date}}',
  scan: 'Scanner',
  menu: { sales: 'Mes ventes', business: 'Mon activité', settings: 'Mes réglages' },
  toHandOver: 'À remettre',
  suspended: {
    title: 'Votre compte partenaire est suspendu',
    message: 'Vos offres sont masquées. Vous pouvez encore remettre les commandes déjà payées.',
  },
  reply: {
    open: 'Répondre',
    title: 'Répondre à {{name}}',
    label: 'Votre réponse',
    send: 'Envoyer la réponse',
    sent: 'Réponse envoyée',
  },
  reason: {
    label: 'Motif',
    hint: 'Le client le recevra avec l’annulation.',
    required: 'Indiquez le motif de l’annulation.',
  },
};
