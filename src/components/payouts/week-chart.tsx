import { View } from 'react-native';

import { createThemedStyles, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { addCalendarDays, getDayOffset } from '@/lib/dates';
import type { PayoutSummary } from '@/services/api/generated';
import { getServerTime } from '@/services/api/server-clock';

const MIN_BAR_HEIGHT = 4;

const sizes = {
  small: { maxBarHeight: 48, dayPattern: 'EEEEE' },
  large: { maxBarHeight: 88, dayPattern: 'EEE' },
};

type WeekChartProps = { summary: PayoutSummary; size: keyof typeof sizes };

/** One bar per day, relative to the best day. A screen reader hears each day's amount. */
export function WeekChart({ summary, size }: WeekChartProps) {
  const styles = useStyles();
  const { formatDatePattern, formatPrice } = useFormatters();
  const { maxBarHeight, dayPattern } = sizes[size];
  const maxCents = Math.max(1, ...summary.dailyEarningsCents);
  const days = summary.dailyEarningsCents.map((cents, index) => {
    const date = addCalendarDays(summary.weekStart, index);
    const height = Math.max(MIN_BAR_HEIGHT, (maxBarHeight * cents) / maxCents);
    return { cents, date, height, isToday: getDayOffset(date, getServerTime()) === 0 };
  });
  const label = days
    .map(({ date, cents }) => `${formatDatePattern(date, 'EEEE')} ${formatPrice(cents)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {days.map(({ cents, date, height, isToday }) => (
        <View key={date.getTime()} style={[styles.day, styles[size]]}>
          <View style={[styles.bar, cents === 0 && styles.emptyBar, { height }]} />
          <Text
            variant={isToday ? 'captionStrong' : 'caption'}
            color={isToday ? 'text' : 'secondaryText'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {formatDatePattern(date, dayPattern)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { alignItems: 'center', gap: spacing.xs },
  small: { width: 18 },
  large: { flex: 1 },
  bar: { width: '68%', borderRadius: spacing.xs, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.cardBorder },
}));
