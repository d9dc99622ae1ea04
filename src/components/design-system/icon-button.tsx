import { MIN_TOUCH_TARGET, radius, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { ScalePressable, type ScalePressableProps } from './scale-pressable';
import { createThemedStyles } from './theme';

const DIAMETER = 44;

type IconButtonProps = Omit<ScalePressableProps, 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'surface' | 'primary' | 'plain';
  color?: ColorName;
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  disabled,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const fillStyle = disabled && variant === 'primary' ? styles.disabled : styles[variant];
  return (
    <ScalePressable
      aria-label={label}
      disabled={disabled}
      hitSlop={(MIN_TOUCH_TARGET - DIAMETER) / 2}
      style={[styles.button, fillStyle, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={disabled ? 'controlBorder' : color} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.cardBorder },
  primary: { backgroundColor: colors.primary },
  plain: { backgroundColor: 'transparent' },
  disabled: { backgroundColor: colors.cardBorder },
}));
