import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/design-system';

import { useAreaFilters } from './use-area-filters';

export function ActiveFilterChips() {
  const { t } = useTranslation();
  const { selectedOptions } = useAreaFilters();

  if (selectedOptions.length === 0) return null;
  return (
    <ChipScroller>
      {selectedOptions.map((option) => (
        <Chip
          key={option.label}
          aria-label={t('search.removeFilter', { label: option.label })}
          trailingIcon="close"
          {...option}
        />
      ))}
    </ChipScroller>
  );
}
