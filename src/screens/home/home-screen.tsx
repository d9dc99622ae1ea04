import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessagesButton } from '@/components/chat/messages-button';
import { AreaToggle } from '@/components/common/area-toggle';
import { Button, EmptyState, IconButton, TabScreen } from '@/components/design-system';
import { BasketList } from '@/components/home/basket-list';
import { FarmList } from '@/components/home/farm-list';
import { HomeToolbar } from '@/components/home/home-toolbar';
import { MunicipalitySheet } from '@/components/municipalities/municipality-sheet';
import { ActiveFilterChips } from '@/components/search/active-filter-chips';
import { FilterSheet } from '@/components/search/filter-sheet';
import { SearchBar } from '@/components/search/search-bar';
import { spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { requestPositionPermission } from '@/hooks/use-position';
import { useSelectedArea, useSelectedMunicipalityCode } from '@/hooks/use-preferences';
import { setFilters } from '@/stores/filter-store';
import { setPreferences } from '@/stores/preferences-store';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useSelectedArea();
  const municipalityCode = useSelectedMunicipalityCode();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [isMapShown, setIsMapShown] = useState(false);
  const isFocused = useIsFocused();
  const AreaList = area === 'surplus' ? BasketList : FarmList;

  // Home is also mounted below a page opened by a link, which must show no permission prompt.
  useEffect(() => {
    if (isFocused) void requestPositionPermission();
  }, [isFocused]);

  function toggleSearch() {
    setFilters({ searchQuery: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  // On Home the back button would otherwise leave the app.
  useBackButton(isMapShown, () => setIsMapShown(false));
  useBackButton(isSearchOpen, toggleSearch);

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon={isSearchOpen ? 'close' : 'search-outline'}
        label={t(isSearchOpen ? 'search.close' : 'search.open')}
        onPress={toggleSearch}
      />
      <MessagesButton />
    </View>
  );
  const header = (
    <>
      <AreaToggle value={area} onChange={(value) => setPreferences({ area: value })} />
      {isSearchOpen && <SearchBar onOpenFilters={() => setIsFilterSheetOpen(true)} />}
      <HomeToolbar
        isMapShown={isMapShown}
        onToggleMap={() => setIsMapShown(!isMapShown)}
        onOpenMunicipalityPicker={() => setIsPickerOpen(true)}
      />
      <ActiveFilterChips />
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
    <TabScreen title="Katouri" actions={actions} header={header}>
      <AreaList
        municipalityCode={municipalityCode}
        isMapShown={isMapShown}
        emptyState={emptyState}
        renderFilterSheet={(resultCount) => (
          <FilterSheet
            isOpen={isFilterSheetOpen}
            resultCount={resultCount}
            onClose={() => setIsFilterSheetOpen(false)}
          />
        )}
      />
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
