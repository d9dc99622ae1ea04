export const common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  requiresConnection: 'Indisponible hors ligne',
  retry: 'Réessayer',
};
