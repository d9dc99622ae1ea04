import { useLayoutEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen footer. */
const BOTTOM_OFFSET = 88;

type ToastOptions = {
  tone?: 'success' | 'danger';
  title?: string;
  icon?: IconName;
  onPress?: () => void;
};
type ToastProps = ToastOptions & { message: string };

/** An open `Sheet` covers toasts: inside one, show a `Notice`. */
export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({ type: 'default', props: { message, ...options } });
}

const toastRenderers = {
  default: ({ props }: { props: ToastProps }) => <ToastContent {...props} />,
};

/** Rendered once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  // The library leaves its timer running after it unmounts.
  useLayoutEffect(() => () => Toast.hide(), []);
  return (
    <ToastManager
      config={toastRenderers}
      position="bottom"
      bottomOffset={BOTTOM_OFFSET + Math.max(insets.bottom, keyboardHeight)}
      duration={TOAST_DURATION_MS}
      showProgressBar={false}
      useModal={false}
    />
  );
}

function ToastContent({
  message,
  title,
  tone = 'success',
  icon = tone === 'success' ? 'checkmark-circle' : 'alert-circle',
  onPress,
}: ToastProps) {
  const styles = useStyles();
  const color = tone === 'success' ? 'onPanel' : 'danger';
  const label = title ? `${title}, ${message}` : message;
  useAnnouncement(label);

  const content = (
    <View accessible role="alert" style={[styles.toast, styles[tone]]}>
      <Icon name={icon} color={color} />
      <View style={styles.lines}>
        {!!title && (
          <Text variant="smallStrong" color={color}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'small' : 'smallStrong'} color={color} numberOfLines={4}>
          {message}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={color} />}
    </View>
  );
  if (!onPress) return <View style={styles.container}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.container}
      onPress={() => {
        Toast.hide();
        onPress();
      }}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { maxWidth: '100%', paddingHorizontal: spacing.lg },
  toast: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  success: { borderColor: colors.primary, backgroundColor: colors.panel },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
  lines: { flexShrink: 1 },
}));
