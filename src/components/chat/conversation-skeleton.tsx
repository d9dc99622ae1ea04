import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/design-system';
import { spacing } from '@/constants/theme';

export function ConversationSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width="70%" height={80} />
      <Skeleton width="55%" height={58} style={styles.own} />
      <Skeleton width="45%" height={58} />
      <Skeleton width="75%" height={80} style={styles.own} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', padding: spacing.lg },
  own: { alignSelf: 'flex-end' },
});
