import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagesButton } from '@/components/chat/messages-button';
import { AreaToggle } from '@/components/common/area-toggle';
import { Button, Chip, ChipGroup, EmptyState, TabScreen } from '@/components/design-system';
import { BasketList } from '@/components/home/basket-list';
import { FarmList } from '@/components/home/farm-list';
import { SortChip } from '@/components/home/sort-chip';
import { MunicipalitySheet } from '@/components/municipalities/municipality-sheet';
import { getMunicipality } from '@/constants/municipalities';
import { requestPositionPermission } from '@/hooks/use-position';
import { useSelectedArea, useSelectedMunicipalityCode } from '@/hooks/use-preferences';
import { setPreferences } from '@/stores/preferences-store';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useSelectedArea();
  const municipalityCode = useSelectedMunicipalityCode();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFocused = useIsFocused();

  // Home is also mounted below a page opened by a link, which must show no permission prompt.
  useEffect(() => {
    if (isFocused) void requestPositionPermission();
  }, [isFocused]);

  const municipalityName = municipalityCode
    ? getMunicipality(municipalityCode).name
    : t('municipalities.all');
  const header = (
    <>
      <AreaToggle value={area} onChange={(value) => setPreferences({ area: value })} />
      <ChipGroup>
        <Chip
          icon="location-outline"
          trailingIcon="chevron-down"
          label={municipalityName}
          aria-label={`${t('municipalities.label')}, ${municipalityName}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <SortChip />
      </ChipGroup>
    </>
  );
  const emptyState = (
    <EmptyState title={t('home.empty.title')} message={t('home.empty.message')}>
      <Button label={t('home.empty.changeMunicipality')} onPress={() => setIsPickerOpen(true)} />
      <Button
        variant="outline"
        label={t('favourites.open')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Favourites' })}
      />
    </EmptyState>
  );

  return (
    <TabScreen title="Katouri" actions={<MessagesButton />} header={header}>
      {area === 'surplus' ? (
        <BasketList municipalityCode={municipalityCode} emptyState={emptyState} />
      ) : (
        <FarmList municipalityCode={municipalityCode} emptyState={emptyState} />
      )}
      <MunicipalitySheet
        isOpen={isPickerOpen}
        hasAllOption
        value={municipalityCode ?? null}
        onChange={(value) => setPreferences({ municipalityCode: value })}
        onClose={() => setIsPickerOpen(false)}
      />
    </TabScreen>
  );
}
