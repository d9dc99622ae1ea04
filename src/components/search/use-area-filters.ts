import { useTranslation } from 'react-i18next';

import { allergens, basketCategories } from '@/constants/baskets';
import { useFormatters } from '@/hooks/use-formatters';
import { useSelectedArea } from '@/hooks/use-preferences';
import { capitalizeFirstLetter } from '@/lib/dates';
import { pickupDays, type FilterSelections } from '@/lib/offer-filters';
import { formatWeekday, WEEKDAYS } from '@/lib/weekly-windows';
import { setFilters, toggleFilterValue, useFilterStore } from '@/stores/filter-store';

/** The filters of the selected area, as labelled groups of options. */
export function useAreaFilters() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const area = useSelectedArea();
  const filters = useFilterStore();

  function createGroup<Name extends keyof FilterSelections>(
    name: Name,
    values: readonly FilterSelections[Name][number][],
    getLabel: (value: FilterSelections[Name][number]) => string,
  ) {
    const selection: unknown[] = filters[name];
    const options = values.map((value) => ({
      label: getLabel(value),
      isSelected: selection.includes(value),
      onPress: () => toggleFilterValue(name, value),
    }));
    return { name, options };
  }

  const createSurplusGroups = () => [
    createGroup('categories', basketCategories, (name) => t(`basketForm.categories.${name}`)),
    createGroup('pickupDays', pickupDays, (day) => t(`search.pickupDays.${day}`)),
    createGroup('availability', ['inStock'], () => t('search.hideSoldOut')),
    createGroup('excludedAllergens', allergens, (allergen) =>
      t('search.withoutAllergen', { name: t(`allergens.names.${allergen}`).toLowerCase() }),
    ),
  ];
  const createFarmGroups = () => [
    createGroup('handoverModes', ['farm', 'relay', 'delivery'], (mode) =>
      t(`farm.handoverModes.${mode}`),
    ),
    createGroup('weekdays', WEEKDAYS, (weekday) =>
      capitalizeFirstLetter(formatWeekday(weekday, 'EEEE', language)),
    ),
  ];
  const groups = area === 'surplus' ? createSurplusGroups() : createFarmGroups();

  return {
    groups,
    selectedOptions: groups.flatMap(({ options }) =>
      options.filter(({ isSelected }) => isSelected),
    ),
    clearSelections: () => groups.forEach(({ name }) => setFilters({ [name]: [] })),
  };
}
