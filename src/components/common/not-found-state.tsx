import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, useAnnouncement } from '@/components/design-system';

/** What an outdated link shows. A retry can succeed, since a suspended partner can be reinstated. */
export function NotFoundState({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = t('errors.codes.not_found');
  useAnnouncement(message);

  return (
    <EmptyState title={t('shell.notFound')} message={message}>
      <Button
        label={t('favourites.empty.browse')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
      <Button variant="text" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
