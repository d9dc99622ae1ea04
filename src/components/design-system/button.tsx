import { ActivityIndicator, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { ScalePressable, type ScalePressableProps } from './scale-pressable';
import { Text } from './text';
import { createThemedStyles, useThemeColors } from './theme';

const labelColors = {
  primary: 'onPrimary',
  outline: 'text',
  text: 'primary',
  danger: 'danger',
} as const satisfies Record<string, ColorName>;

type ButtonProps = Omit<ScalePressableProps, 'children'> & {
  label: string;
  variant?: keyof typeof labelColors;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  /** Disables the button and is shown above it. Use `disabled` if the reason is already on screen. */
  disabledReason?: string;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabledReason,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const isDisabled = Boolean(disabled || disabledReason);
  const hasShape = variant !== 'text';
  const labelColor = isDisabled ? 'secondaryText' : labelColors[variant];
  const labelVariant = hasShape && size === 'regular' ? 'bodyStrong' : 'smallStrong';

  return (
    <View style={[styles.container, style]}>
      {!!disabledReason && (
        <Text variant="caption" color="secondaryText" align="center">
          {disabledReason}
        </Text>
      )}
      <ScalePressable
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        hitSlop={size === 'small' ? spacing.xs : undefined}
        style={[
          styles.button,
          styles[size],
          styles[variant],
          isDisabled && hasShape && styles.disabled,
        ]}
        {...props}
      >
        {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
        {!isLoading && icon && <Icon name={icon} color={labelColor} />}
        <Text variant={labelVariant} color={labelColor} align="center" style={styles.label}>
          {label}
        </Text>
      </ScalePressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg },
  small: { minHeight: 40, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  text: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.xs },
  danger: { backgroundColor: colors.dangerFill, borderWidth: 1, borderColor: colors.danger },
  disabled: { backgroundColor: colors.cardBorder, borderColor: colors.cardBorder },
}));
