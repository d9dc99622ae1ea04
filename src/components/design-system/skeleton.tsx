import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/constants/theme';

import { Card } from './card';
import { createThemedStyles } from './theme';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;

type SkeletonProps = Pick<ViewProps, 'style'> & {
  width?: DimensionValue;
  height?: DimensionValue;
};

/** One block of a `SkeletonGroup`. The default size stands for a line of text. */
export function Skeleton({ width = '100%', height = 14, style }: SkeletonProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }, style]} />;
}

/** Pulses its blocks together and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('designSystem.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The loading state of a list of cards that each hold a `ListRow`. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={56} height={56} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radius.field, backgroundColor: colors.cardBorder },
  group: { gap: spacing.md },
  list: { padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
