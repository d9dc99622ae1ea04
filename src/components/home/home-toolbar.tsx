import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, ChipScroller } from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';
import { useSelectedMunicipalityCode } from '@/hooks/use-preferences';

import { SortChip } from './sort-chip';

/** The sort and map chips with the margins. A long municipality name is cut to keep them in view. */
const RESERVED_WIDTH = 228;
const MIN_MUNICIPALITY_WIDTH = 132;
const MIN_WIDTH_WITH_ICON = 120;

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
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - RESERVED_WIDTH;
  const maxWidth = Math.max(availableWidth, MIN_MUNICIPALITY_WIDTH * fontScale);
  return (
    <ChipScroller>
      <Chip
        icon={availableWidth < MIN_WIDTH_WITH_ICON ? undefined : 'location-outline'}
        trailingIcon="chevron-down"
        label={code ? municipalityName : t('municipalities.allShort')}
        aria-label={`${t('municipalities.label')}, ${municipalityName}`}
        onPress={onOpenMunicipalityPicker}
        style={{ maxWidth }}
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
