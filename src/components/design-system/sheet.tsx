import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radius, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles } from './theme';

const SLIDE_DISTANCE = 80;
const MIN_TOP_MARGIN = 72;

type SheetProps = {
  isOpen: boolean;
  title: string;
  /** Called by the close button, the backdrop, Android's back button, and when the screen is left. */
  onClose: () => void;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** iOS cannot present a system picker while a sheet is closing: close it after the picker returns. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  const styles = useStyles();
  return (
    <Modal
      aria-label={props.title}
      visible={isOpen}
      onRequestClose={props.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={props.onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetPanel({ title, onClose, header, footer, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: motion.durationMs.normal }));
  }, [offset]);

  // A modal would stay above the screen that a link or a notification opens.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}
    >
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="subtitle" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {header}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
        {children}
      </ScrollView>
      {!!footer && <View style={styles.section}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    marginTop: MIN_TOP_MARGIN,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  section: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
