import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Skeleton, SkeletonGroup } from '@/components/design-system';
import { spacing } from '@/constants/theme';

export function CatalogFormSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={200} />
      <Skeleton width="30%" />
      <Skeleton height={48} />
      <Skeleton width="30%" />
      <Skeleton height={48} />
    </SkeletonGroup>
  );
}

/** Replaces a form whose product or relay point no longer exists. */
export function MissingItemState({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={title}>
      <Button label={t('common.back')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
});
