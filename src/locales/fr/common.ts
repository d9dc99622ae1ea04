export const common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  retry: 'Réessayer',
};
