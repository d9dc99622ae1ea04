import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRow } from '@/components/design-system';

export function useClosuresMenuRow(): ComponentProps<typeof ListRow> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'lock-closed-outline',
    title: t('closures.title'),
    subtitle: t('closures.menuHint'),
    onPress: () => navigation.navigate('Closures'),
  };
}
