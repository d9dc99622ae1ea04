export const municipalities = {
  label: 'Commune',
  choose: 'Choisir une commune',
  search: 'Rechercher une commune',
  all: 'Toute la Guyane',
  allShort: 'Guyane',
  noMatch: 'Aucune commune ne porte ce nom. Vérifiez l’orthographe.',
};
