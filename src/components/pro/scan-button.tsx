import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';

export function ScanButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="scan-outline"
      label={t('pro.scan')}
      onPress={() => navigation.navigate('Pickups')}
    />
  );
}
