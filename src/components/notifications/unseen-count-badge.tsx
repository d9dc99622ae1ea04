import { StyleSheet, View } from 'react-native';

import { UnreadBadge } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useUnseenNotificationCount } from '@/hooks/notifications/use-notifications';

/** Sits on the corner of the Account tab's icon. */
export function UnseenCountBadge() {
  return (
    <View style={styles.corner}>
      <UnreadBadge count={useUnseenNotificationCount()} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: -spacing.xs,
    left: '55%',
    width: 48,
    alignItems: 'flex-start',
  },
});
