import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton, TextField, UnreadBadge } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useSelectedArea } from '@/hooks/use-preferences';
import { setFilters, useFilterStore } from '@/stores/filter-store';

import { useAreaFilters } from './use-area-filters';

export function SearchBar({ onOpenFilters }: { onOpenFilters: () => void }) {
  const { t } = useTranslation();
  const area = useSelectedArea();
  const searchQuery = useFilterStore((filters) => filters.searchQuery);
  const count = useAreaFilters().selectedOptions.length;

  function openFilters() {
    Keyboard.dismiss();
    onOpenFilters();
  }

  return (
    <View style={styles.row}>
      <TextField
        role="searchbox"
        label={t('search.label')}
        isLabelHidden
        placeholder={t(`search.placeholders.${area}`)}
        icon="search-outline"
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="always"
        enterKeyHint="search"
        value={searchQuery}
        onChangeText={(text) => setFilters({ searchQuery: text })}
        style={styles.field}
      />
      <View>
        <IconButton
          icon="options-outline"
          variant="primary"
          label={count > 0 ? t('search.activeFilters', { count }) : t('search.filters')}
          onPress={openFilters}
        />
        <View style={styles.badge}>
          <UnreadBadge count={count} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});
