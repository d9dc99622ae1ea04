import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, radius, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { ListRow, type RowContentProps } from './list-row';
import { ScalePressable } from './scale-pressable';
import { createThemedStyles } from './theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: motion.durationMs.fast };

type SwitchState = {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

type SwitchProps = PropsWithChildren<SwitchState> & {
  /** The accessible name. */
  label: string;
};

/** Unlike the platform switch, it shows a check mark when on and can span a whole row. */
export function Switch({ label, value, disabled, onChange, children }: SwitchProps) {
  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      hitSlop={spacing.sm}
      onPress={() => onChange(!value)}
    >
      {children ?? <Track value={value} disabled={disabled} />}
    </ScalePressable>
  );
}

export function SwitchRow({
  value,
  disabled,
  onChange,
  ...content
}: RowContentProps & SwitchState) {
  const label = [content.title, content.subtitle].filter(Boolean).join(', ');
  return (
    <Switch label={label} value={value} disabled={disabled} onChange={onChange}>
      <ListRow {...content} accessory={<Track value={value} disabled={disabled} />} />
    </Switch>
  );
}

function Track({ value, disabled }: Omit<SwitchState, 'onChange'>) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  return (
    <View style={[styles.track, value && styles.checked, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {value && <Icon name="checkmark" size={16} color="primary" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.controlBorder,
  },
  checked: { backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
