import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/design-system';
import { spacing } from '@/constants/theme';

/** The shape of both payout screens: a card, a heading and rows. */
export function PayoutSkeleton() {
  return (
    <SkeletonGroup style={styles.screen}>
      <Skeleton height={220} />
      <Skeleton width="40%" height={24} />
      <Skeleton height={76} />
      <Skeleton height={76} />
      <Skeleton height={76} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { padding: spacing.lg },
});
