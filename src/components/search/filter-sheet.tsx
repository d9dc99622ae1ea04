import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipGroup, SectionHeading, Sheet, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';

import { useAreaFilters } from './use-area-filters';

type FilterSheetProps = {
  isOpen: boolean;
  /** Undefined until the offers have loaded. */
  resultCount: number | undefined;
  onClose: () => void;
};

/** A change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ isOpen, resultCount: count, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { groups, selectedOptions, clearSelections } = useAreaFilters();
  const footer = (
    <View style={styles.footer}>
      {selectedOptions.length > 0 && (
        <Button variant="text" label={t('search.reset')} onPress={clearSelections} />
      )}
      <Button
        label={count === undefined ? t('common.close') : t('search.showResults', { count })}
        onPress={onClose}
        style={styles.mainButton}
      />
    </View>
  );

  return (
    <Sheet isOpen={isOpen} title={t('search.filters')} footer={footer} onClose={onClose}>
      {groups.map(({ name, options }) => (
        <View key={name} role="group" aria-label={t(`search.groups.${name}`)} style={styles.group}>
          <SectionHeading title={t(`search.groups.${name}`)} />
          {name === 'excludedAllergens' && (
            <Text variant="caption" color="secondaryText">
              {t('search.allergenHint')}
            </Text>
          )}
          <ChipGroup>
            {options.map((option) => (
              <Chip key={option.label} role="checkbox" {...option} />
            ))}
          </ChipGroup>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginBottom: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  mainButton: { flex: 1 },
});
