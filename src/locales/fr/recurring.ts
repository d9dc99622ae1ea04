export const recurring = {
  title: 'Paniers récurrents',
  newTitle: 'Nouveau panier récurrent',
  editTitle: 'Modifier le panier récurrent',
  menuHint: 'Publiés pour vous, les jours choisis',
  emptyTitle: 'Réglez-le une seule fois',
  emptyMessage:
    'Choisissez un panier, des jours et un créneau : il est mis en vente tout seul. Vous pouvez toujours sauter un jour.',
  missing: 'Ce panier récurrent n’existe plus',
  everyDay: 'Tous les jours',
  nextDays: 'Jours suivants',
  editLabel: 'Modifier {{title}}',
  switchLabel: 'Publier {{title}} automatiquement',
  paused: 'En pause. Un panier déjà en vente le reste.',
  resumed: 'La publication automatique reprend',
  statuses: {
    scheduled: 'Prévu',
    skipped: 'Sauté',
    closed: 'Fermé',
    paused: 'En pause',
  },
  summary: {
    none: 'Pas de panier',
    due: '{{baskets}}, dans un instant',
    sameDay: '{{baskets}}, en vente à {{time}}',
    previousDay: '{{baskets}}, dès {{time}} la veille',
  },
  day: {
    message: 'Le changement de « {{title}} » ne vaut que pour ce jour.',
    skip: 'Sauter ce jour',
    restore: 'Rétablir ce jour',
    skipped: 'Aucun panier ne sera publié ce jour-là',
    saved: 'Journée enregistrée',
  },
  form: {
    publicationHint:
      'Le panier est mis en vente à cette heure, ou aussitôt si elle est passée et que le retrait n’a pas commencé.',
    publishesPreviousDay: 'Publier la veille',
    noWeekday: 'Choisissez au moins un jour.',
    leadTooShort: 'Publiez au moins {{minutes}} minutes avant le début du retrait.',
    saved: 'Panier récurrent enregistré',
  },
  deletion: {
    label: 'Supprimer le panier récurrent',
    title: 'Supprimer « {{title}} » ?',
    message: 'Il ne sera plus publié. Un panier déjà en vente le reste, avec ses commandes.',
    success: 'Panier récurrent supprimé',
  },
  next: {
    scheduled: 'Prochain panier : {{day}} à {{time}}',
    due: 'Prochain panier : dans un instant',
    hint: 'Avec ce commerce en favori, sa mise en vente vous sera signalée.',
  },
};
