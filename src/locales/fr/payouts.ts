export const payouts = {
  title: 'Versements',
  menuHint: 'Historique et relevés',
  history: 'Historique',
  schedule:
    'Les commandes remises du lundi au dimanche sont versées à partir du mercredi suivant. Les frais de service sont payés par le client.',
  orderCount_one: '{{count}} commande',
  orderCount_other: '{{count}} commandes',
  summary: {
    next: 'Prochain versement, {{day}}',
    paused: 'Versement en pause',
    week: 'Ventes de cette semaine',
    weekAmount: 'Cette semaine\u00a0: {{amount}}',
    unavailable: 'Prochain versement indisponible',
  },
  notices: {
    paused: 'Vos versements sont en pause pendant la suspension. Vos ventes vous restent dues.',
    disputed: '{{amount}} en attente, le temps d’examiner un problème signalé.',
    debt: '{{amount}} de remboursements à déduire de vos prochaines ventes.',
  },
  empty: {
    title: 'Pas encore de versement',
    message:
      'Validez chaque commande à sa remise\u00a0: elle comptera dans votre premier versement.',
  },
  statuses: { pending: 'En attente', sent: 'Envoyé', failed: 'Échoué' },
  detail: {
    title: 'Versement',
    reference: 'Référence {{reference}}',
    refunds: 'Remboursé aux clients',
    total: 'Montant',
    shareStatement: 'Partager le relevé (CSV)',
  },
  transfer: {
    account: 'Compte {{maskedIban}}',
    checkBankAccount: 'Vérifier mon IBAN',
    pending: { title: 'Virement en préparation', message: 'Nous vous prévenons dès son envoi.' },
    sent: { title: 'Virement envoyé le {{date}}', message: 'Comptez 1 à 2 jours ouvrés.' },
    failed: {
      title: 'Le virement a échoué le {{date}}',
      message: 'Cette somme vous reste due. Nous allons refaire le virement.',
    },
  },
  items: {
    title: 'Commandes',
    refundedSale: '{{sale}} moins un remboursement de {{refund}}',
    deduction: 'Remboursement d’une commande déjà versée',
  },
};
