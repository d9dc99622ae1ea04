import { ScrollView, View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { ScalePressable, type ScalePressableProps } from './scale-pressable';
import { Text } from './text';
import { createThemedStyles } from './theme';

type ChipProps = Omit<ScalePressableProps, 'children' | 'role'> & {
  label: string;
  /** `radio` and `checkbox` chips report `isSelected` as their checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
};

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const leadingIcon = isSelected ? 'checkmark' : icon;
  return (
    <ScalePressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, props.disabled && styles.disabled, isSelected && styles.selected, style]}
      {...props}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </ScalePressable>
  );
}

/** A wrapping row of chips or badges. */
export function ChipGroup({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...props} />;
}

/** A single row of chips that scrolls sideways, across the margins of the screen. */
export function ChipScroller({ children }: Pick<ViewProps, 'children'>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minWidth: 40,
    minHeight: 40,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderColor: colors.cardBorder, backgroundColor: colors.mutedSurface },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // A scroll view clips the chips' hit slop unless it contains it.
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollerContent: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
