import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/common/option-sheet';
import { Button, Chip, Notice } from '@/components/design-system';
import { useSortCriteria } from '@/hooks/use-sort-criteria';
import type { SortOrder } from '@/lib/offer-sorting';
import { setPreferences } from '@/stores/preferences-store';

export function SortChip() {
  const { t } = useTranslation();
  const { sortOrder, position } = useSortCriteria();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`home.sort.${sortOrder}`);

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={sortOrder === 'pickupTime' ? t('home.sort.pickupTimeShort') : label}
        aria-label={`${t('home.sort.title')}, ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<SortOrder>
        isOpen={isSheetOpen}
        title={t('home.sort.title')}
        options={[
          { value: 'distance', label: t('home.sort.distance'), icon: 'navigate-outline' },
          { value: 'pickupTime', label: t('home.sort.pickupTime'), icon: 'time-outline' },
          { value: 'price', label: t('home.sort.price'), icon: 'pricetag-outline' },
        ]}
        value={sortOrder}
        onChange={(value) => setPreferences({ sortOrder: value })}
        onClose={() => setIsSheetOpen(false)}
      >
        {!position && (
          <Notice message={t('home.sort.noPosition')}>
            <Button
              variant="outline"
              size="small"
              label={t('shell.openSettings')}
              onPress={openSettings}
            />
          </Notice>
        )}
      </OptionSheet>
    </>
  );
}
