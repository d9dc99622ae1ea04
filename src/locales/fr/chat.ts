export const chat = {
  title: 'Messages',
  conversationTitle: 'Conversation',
  unread_one: '{{count}} non lu',
  unread_other: '{{count}} non lus',
  olderMessages: 'Messages précédents',
  removeMessage: 'Supprimer',
  statuses: { queued: 'Pas encore envoyé', sent: 'Envoyé', read: 'Lu', rejected: 'Non envoyé' },
  previews: {
    own: 'Vous : {{body}}',
    unsent: 'Non envoyé : {{body}}',
    order: 'Commande · {{status}}',
  },
  composer: {
    label: 'Votre message',
    send: 'Envoyer',
    remaining_one: '{{count}} caractère restant',
    remaining_other: '{{count}} caractères restants',
    excess_one: '{{count}} caractère en trop',
    excess_other: '{{count}} caractères en trop',
  },
  noMessages: {
    title: 'Dites bonjour',
    message: 'Une question sur un produit ou un retrait ? {{name}} vous répondra ici.',
  },
  emptyInbox: {
    title: 'Pas encore de message',
    message: 'Vos échanges et vos demandes aux fermes apparaîtront ici.',
    browseFarms: 'Voir les fermes',
  },
};
