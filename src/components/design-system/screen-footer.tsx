import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { createThemedStyles } from './theme';

/** Holds a screen's main action above the home indicator, or above the keyboard while it is open. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
}));
