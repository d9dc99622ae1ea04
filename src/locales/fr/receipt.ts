export const receipt = {
  title: 'Reçu',
  open: 'Voir le reçu',
  number: 'Reçu n° {{number}}',
  paidAt: 'Payé par carte le {{date}}',
  refundPending: 'Remboursement en cours',
  refunded: 'Remboursé le {{date}}',
  soldBy: 'Vendu par {{name}}',
  orderedBy: 'Commandé par {{name}}',
};
