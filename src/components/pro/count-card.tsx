import { View } from 'react-native';

import { Card, createThemedStyles, Skeleton, Text } from '@/components/design-system';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';

export type Count = { label: string; value: number };

export function CountCard({ counts }: { counts: Count[] }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      {counts.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Text variant="amount">{value}</Text>
          <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function CountCardSkeleton() {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell, index > 0 && styles.divided]}>
          <Skeleton width={28} height={26} />
          <Skeleton width="60%" />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  cell: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  skeletonCell: { gap: spacing.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.cardBorder },
}));
