import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, playHaptic, ScalePressable, type IconName } from '@/components/design-system';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { starCounts, type StarCount } from '@/lib/feedback-schemas';

function getStarIcon(position: number, starCount: number): IconName {
  const roundedToHalf = Math.round(starCount * 2) / 2;
  if (roundedToHalf >= position) return 'star';
  return roundedToHalf > position - 1 ? 'star-half' : 'star-outline';
}

type StarsProps = { starCount: number; label: string; size?: number };

export function Stars({ starCount, label, size = 15 }: StarsProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {starCounts.map((position) => (
        <Icon key={position} name={getStarIcon(position, starCount)} size={size} color="accent" />
      ))}
    </View>
  );
}

type StarPickerProps = { value?: StarCount; onChange: (starCount: StarCount) => void };

export function StarPicker({ value, onChange }: StarPickerProps) {
  const { t } = useTranslation();

  function selectStarCount(starCount: StarCount) {
    playHaptic('selection');
    onChange(starCount);
  }

  return (
    <View role="radiogroup" aria-label={t('reviews.form.rating')} style={styles.picker}>
      {starCounts.map((starCount) => (
        <ScalePressable
          key={starCount}
          role="radio"
          aria-label={t('reviews.stars', { count: starCount })}
          aria-checked={starCount === value}
          onPress={() => selectStarCount(starCount)}
          style={styles.option}
        >
          <Icon name={getStarIcon(starCount, value ?? 0)} size={34} color="accent" />
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2 },
  picker: { flexDirection: 'row', justifyContent: 'center' },
  option: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
