import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { MAX_BAR_FONT_SCALE, motion, radius, spacing } from '@/constants/theme';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';
import { createThemedStyles } from './theme';

const MIN_SWIPE_DISTANCE = 16;
const THUMB_SPRING = { ...motion.spring, overshootClamping: true };

export type SegmentOption<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  selectedIcon?: IconName;
};

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Lets a horizontal swipe move the selection in its direction. */
  isSwipeable?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isSwipeable = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbIndex = useDerivedValue(() => withSpring(selectedIndex, THUMB_SPRING));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${thumbIndex.get() * 100}%` }],
  }));

  function selectIndex(index: number) {
    const option = options[index];
    if (!option || index === selectedIndex) return;
    playHaptic('selection');
    onChange(option.value);
  }

  // With a mouse, the release that ends a swipe also presses the segment under the pointer.
  const hasSwiped = useSharedValue(false);
  const swipe = Gesture.Pan()
    .enabled(isSwipeable)
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onBegin(() => hasSwiped.set(false))
    .onStart(() => hasSwiped.set(true))
    .onEnd((event) => selectIndex(selectedIndex + Math.sign(event.translationX)));

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.track}>
        <View role="tablist" aria-label={label} style={styles.segments}>
          <Animated.View
            style={[styles.thumb, { width: `${100 / options.length}%` }, thumbStyle]}
          />
          {options.map((option, index) => (
            <Segment
              key={option.value}
              option={option}
              isSelected={index === selectedIndex}
              onPress={() => {
                if (!hasSwiped.get()) selectIndex(index);
              }}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

type SegmentProps = { option: SegmentOption<string>; isSelected: boolean; onPress: () => void };

function Segment({ option, isSelected, onPress }: SegmentProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  const icon = (isSelected && option.selectedIcon) || option.icon;
  return (
    <ScalePressable
      role="tab"
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={styles.segment}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="smallStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        color={color}
        align="center"
        style={styles.label}
      >
        {option.label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  segments: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  segment: {
    flex: 1,
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
