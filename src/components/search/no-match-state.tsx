import { useTranslation } from 'react-i18next';

import { Button, EmptyState, useAnnouncement } from '@/components/design-system';
import { useSelectedMunicipalityCode } from '@/hooks/use-preferences';
import { setFilters } from '@/stores/filter-store';
import { setPreferences } from '@/stores/preferences-store';

import { useAreaFilters } from './use-area-filters';

export function NoMatchState() {
  const { t } = useTranslation();
  const municipalityCode = useSelectedMunicipalityCode();
  const { clearSelections } = useAreaFilters();
  const title = t('search.noMatch.title');
  useAnnouncement(title);

  function clearCriteria() {
    setFilters({ searchQuery: '' });
    clearSelections();
  }

  return (
    <EmptyState icon="search-outline" title={title} message={t('search.noMatch.message')}>
      <Button label={t('search.noMatch.clear')} onPress={clearCriteria} />
      {!!municipalityCode && (
        <Button
          variant="outline"
          label={t('search.noMatch.everywhere')}
          onPress={() => setPreferences({ municipalityCode: null })}
        />
      )}
    </EmptyState>
  );
}
