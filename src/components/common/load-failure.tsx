import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { getErrorMessage } from '@/services/api/error-messages';

/** The footer of a list whose refresh or next page failed. */
export function LoadFailure({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.failure}>
      <Notice tone="danger" message={getErrorMessage(error)} />
      <Button variant="text" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingTop: spacing.md },
});
