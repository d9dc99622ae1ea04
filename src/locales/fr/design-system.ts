export const designSystem = {
  decrease: 'Diminuer : {{label}}',
  increase: 'Augmenter : {{label}}',
  showText: 'Afficher la saisie',
  hideText: 'Masquer la saisie',
  loading: 'Chargement',
  loadFailed: 'Chargement impossible',
};
