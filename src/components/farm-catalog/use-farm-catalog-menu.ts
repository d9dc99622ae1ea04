import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useClosuresMenuRow } from '@/components/closures/use-closures-menu-row';
import type { ListRow } from '@/components/design-system';

/** The rows of the Pro menu that lead to a farm's catalog. */
export function useFarmCatalogMenu(): ComponentProps<typeof ListRow>[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closuresMenuRow = useClosuresMenuRow();
  return [
    {
      icon: 'leaf-outline',
      title: t('farmCatalog.products.title'),
      subtitle: t('farmCatalog.products.menuHint'),
      onPress: () => navigation.navigate('Products'),
    },
    {
      icon: 'calendar-outline',
      title: t('farmCatalog.handover.title'),
      subtitle: t('farmCatalog.handover.menuHint'),
      onPress: () => navigation.navigate('HandoverSettings'),
    },
    {
      icon: 'cube-outline',
      title: t('farmCatalog.relayPoints.title'),
      subtitle: t('farmCatalog.relayPoints.menuHint'),
      onPress: () => navigation.navigate('RelayPoints'),
    },
    closuresMenuRow,
  ];
}
