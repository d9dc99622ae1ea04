import type * as fr from '../fr';

export const search: typeof fr.search = {
  open: 'Search and filter',
  close: 'Close search',
  label: 'Search',
  placeholders: {
    surplus: 'Basket, shop, town',
    farm: 'Product, farm, town',
  },
  filters: 'Filters',
  activeFilters_one: 'Filters, {{count}} active',
  activeFilters_other: 'Filters, {{count}} active',
  removeFilter: 'Remove filter: {{label}}',
  reset: 'Clear all',
  showResults_zero: 'No offers',
  showResults_one: 'Show {{count}} offer',
  showResults_other: 'Show {{count}} offers',
  groups: {
    categories: 'Category',
    pickupDays: 'Pickup day',
    availability: 'Availability',
    excludedAllergens: 'Allergens to avoid',
    handoverModes: 'Handover',
    weekdays: 'Handover day',
  },
  pickupDays: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    later: 'Later',
  },
  hideSoldOut: 'Hide sold out',
  withoutAllergen: 'No {{name}}',
  allergenHint: 'Based on what the shops declare. If you have an allergy, also ask in store.',
  noMatch: {
    title: 'No offers match',
    message: 'Try another word, or remove a filter.',
    clear: 'Clear search and filters',
    everywhere: 'Search all of French Guiana',
  },
};
