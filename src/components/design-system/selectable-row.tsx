import { radius, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { ListRow, type RowContentProps } from './list-row';
import { ScalePressable } from './scale-pressable';
import { createThemedStyles } from './theme';

const indicatorIcons = {
  radio: { selected: 'checkmark-circle', idle: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', idle: 'square-outline' },
} as const;

type SelectableRowProps = Omit<RowContentProps, 'iconTone'> & {
  role?: keyof typeof indicatorIcons;
  isSelected: boolean;
  /** Give the reason in `subtitle`. */
  disabled?: boolean;
  onPress: () => void;
};

export function SelectableRow({
  role = 'radio',
  isSelected,
  disabled,
  onPress,
  ...content
}: SelectableRowProps) {
  const styles = useStyles();
  const indicator = isSelected ? (
    <Icon name={indicatorIcons[role].selected} size={22} color="primary" />
  ) : (
    <Icon
      name={indicatorIcons[role].idle}
      size={22}
      color={disabled ? 'cardBorder' : 'secondaryText'}
    />
  );
  return (
    <ScalePressable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled, isSelected && styles.selected]}
    >
      <ListRow {...content} iconTone={isSelected ? 'selected' : 'primary'} accessory={indicator} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { backgroundColor: colors.mutedSurface },
}));
