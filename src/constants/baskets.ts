import type { Allergen, BasketCategory } from '@/services/api/generated';

export const basketCategories: BasketCategory[] = [
  'bakery',
  'meals',
  'produce',
  'grocery',
  'other',
];

/** The 14 allergens that a seller must declare. */
export const allergens: Allergen[] = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'treeNuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
];
