import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';

import { Text } from './text';
import { createThemedStyles } from './theme';

type TabScreenProps = {
  title: string;
  /** Buttons at the end of the title line. */
  actions?: ReactNode;
  /** Controls that stay below the title while `children` scroll. */
  header?: ReactNode;
  /** A `RefreshableList`, a `ScrollScreen` or a state view. Each brings its own padding. */
  children: ReactNode;
};

export function TabScreen({ title, actions, header, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        {header}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titleRow: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
