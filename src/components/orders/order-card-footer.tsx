import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/design-system';
import { spacing } from '@/constants/theme';

/** The last line of an order's card in a list: its status, then its code or amount. */
export function OrderCardFooter({ children }: PropsWithChildren) {
  return (
    <>
      <Divider />
      <View style={styles.line}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
