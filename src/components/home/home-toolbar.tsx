import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';
import { spacing } from '@/constants/theme';
import { useSelectedMunicipalityCode } from '@/hooks/use-preferences';

import { SortChip } from './sort-chip';

type HomeToolbarProps = {
  isMapShown: boolean;
  onToggleMap: () => void;
  onOpenMunicipalityPicker: () => void;
};

export function HomeToolbar({
  isMapShown,
  onToggleMap,
  onOpenMunicipalityPicker,
}: HomeToolbarProps) {
  const { t } = useTranslation();
  const code = useSelectedMunicipalityCode();
  const municipalityName = code ? getMunicipality(code).name : t('municipalities.all');
  return (
    <View style={styles.toolbar}>
      <ChipScroller>
        <Chip
          icon="location-outline"
          trailingIcon="chevron-down"
          label={municipalityName}
          aria-label={`${t('municipalities.label')}, ${municipalityName}`}
          onPress={onOpenMunicipalityPicker}
        />
        <SortChip />
      </ChipScroller>
      <Chip
        icon={isMapShown ? 'list' : 'map-outline'}
        label={t(isMapShown ? 'maps.showList' : 'maps.showMap')}
        onPress={onToggleMap}
        style={styles.mapChip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mapChip: { flexShrink: 0 },
});
