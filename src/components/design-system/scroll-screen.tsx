import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { ScreenFooter } from './screen-footer';
import { createThemedStyles } from './theme';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

type ScrollScreenProps = {
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  children: ReactNode;
};

/** The body of a screen below a header. It keeps the focused field above the keyboard and footer. */
export function ScrollScreen({ footer, onRefresh, children }: ScrollScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: spacing.lg + insets.bottom },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
