import type * as fr from '../fr';

export const municipalities: typeof fr.municipalities = {
  label: 'Municipality',
  choose: 'Choose a municipality',
  search: 'Search for a municipality',
  all: 'All of French Guiana',
  allShort: 'Anywhere',
  noMatch: 'No municipality has this name. Check the spelling.',
};
