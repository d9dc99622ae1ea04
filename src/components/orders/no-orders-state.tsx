import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/design-system';
import type { Area } from '@/services/api/generated';
import { setPreferences } from '@/stores/preferences-store';

export function NoOrdersState({ area }: { area: Area }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openOffers() {
    setPreferences({ area });
    navigation.navigate('Tabs', { screen: 'Home' });
  }

  return (
    <EmptyState title={t('orders.empty.title')} message={t(`orders.empty.${area}.message`)}>
      <Button label={t(`orders.empty.${area}.action`)} onPress={openOffers} />
    </EmptyState>
  );
}
