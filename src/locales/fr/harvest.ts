export const harvest = {
  title: 'Liste de récolte',
  hint: 'Quantités et colis, jour par jour',
  day: 'Jour de remise',
  totals: 'À récolter',
  packing: 'À préparer',
  orderCount_one: '{{count}} commande',
  orderCount_other: '{{count}} commandes',
  basis: 'Seules comptent les commandes payées qui restent à remettre.',
  overdue: 'Ce jour est passé. Marquez ces commandes comme remises, ou annulez-les.',
  share: 'Partager la liste',
  empty: {
    title: 'Rien à récolter',
    message: 'Les quantités s’additionnent ici dès qu’un client paie sa commande.',
    action: 'Voir les commandes',
  },
  text: { title: 'Récolte du {{day}}', product: '• {{name}}\u00a0: {{quantity}}' },
};
