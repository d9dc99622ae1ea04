import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Text } from './text';
import { createThemedStyles } from './theme';

type StepperProps = {
  /** Names what is counted, in the accessible names of both buttons. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValue(delta: number) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="plain"
        label={t('designSystem.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="smallStrong" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        variant="plain"
        label={t('designSystem.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  value: { minWidth: spacing.lg, marginHorizontal: -spacing.xs, pointerEvents: 'none' },
}));
