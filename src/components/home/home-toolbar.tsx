import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipScroller } from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';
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
    <ChipScroller>
      <Chip
        icon="location-outline"
        trailingIcon="chevron-down"
        label={municipalityName}
        aria-label={`${t('municipalities.label')}, ${municipalityName}`}
        onPress={onOpenMunicipalityPicker}
      />
      <SortChip />
      <Chip
        icon={isMapShown ? 'list' : 'map-outline'}
        label={t(isMapShown ? 'maps.showList' : 'maps.showMap')}
        onPress={onToggleMap}
        style={styles.mapChip}
      />
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  mapChip: { marginLeft: 'auto' },
});
