import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Photo } from './photo';
import { ScreenFooter } from './screen-footer';
import { createThemedStyles, useThemeColors } from './theme';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

const PHOTO_HEIGHT_RATIO = 0.34;

type DetailScreenProps = {
  /** Undefined while the page loads. */
  photoUri?: string;
  /** The card size of the photo, which the previous screen has usually cached. */
  previewUri?: string;
  /** Hides the photo's placeholder, above an error state. */
  hasLoadFailed?: boolean;
  onBack: () => void;
  /** Icon buttons over the photo, opposite the back button. */
  actions?: ReactNode;
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  children: ReactNode;
};

/** A page that leads with a photo. Its route sets `headerShown: false`. */
export function DetailScreen({
  photoUri,
  previewUri,
  hasLoadFailed = false,
  onBack,
  actions,
  footer,
  onRefresh,
  children,
}: DetailScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const { width, height } = useWindowDimensions();
  const photoHeight = Math.round(Math.min(height * PHOTO_HEIGHT_RATIO, width));

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const toolbarFillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [photoHeight / 4, photoHeight / 2], [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.screen}>
      <View style={[styles.toolbar, { paddingTop: spacing.sm + insets.top }]}>
        <StatusBarScrim height={insets.top} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.toolbarFill, toolbarFillStyle]} />
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
        <View style={styles.actions}>{actions}</View>
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={refreshControl}
        // By default it takes the first tap inside a descendant `Sheet`, to dismiss the keyboard.
        keyboardShouldPersistTaps="handled"
      >
        <Photo
          uri={photoUri}
          previewUri={previewUri}
          style={{ height: photoHeight, opacity: hasLoadFailed ? 0 : 1 }}
        />
        <View style={[styles.panel, !footer && { paddingBottom: spacing.lg + insets.bottom }]}>
          {children}
        </View>
      </Animated.ScrollView>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

/** Keeps the status bar legible over any photo. */
function StatusBarScrim({ height }: { height: number }) {
  const { surface } = useThemeColors();
  return (
    <LinearGradient
      colors={[`${surface}B3`, `${surface}00`]}
      style={[StyleSheet.absoluteFill, { height }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  toolbarFill: {
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  panel: {
    gap: spacing.md,
    marginTop: -spacing.xl,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
