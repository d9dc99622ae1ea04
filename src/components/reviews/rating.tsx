import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/design-system';
import { spacing, typography } from '@/constants/theme';
import { useRatingLabels } from '@/hooks/reviews/use-rating-labels';
import type { Rating } from '@/services/api/generated';

import { Stars } from './stars';

/** A star and the average, beside the title of an offer's card. */
export function InlineRating({ rating }: { rating: Rating }) {
  const { formatAverage, formatRating } = useRatingLabels();
  return (
    <View role="img" aria-label={formatRating(rating)} style={styles.inline}>
      <Icon name="star" size={14} color="accent" />
      <Text variant="captionStrong" color="secondaryText">
        {formatAverage(rating)}
      </Text>
    </View>
  );
}

export function RatingSummary({ rating }: { rating: Rating }) {
  const { t } = useTranslation();
  const { formatAverage, formatRating } = useRatingLabels();
  return (
    <Card fill="mutedSurface" style={styles.summary}>
      <Text aria-hidden variant="title">
        {formatAverage(rating)}
      </Text>
      <View style={styles.details}>
        <Stars starCount={rating.averageTenths / 10} label={formatRating(rating)} size={18} />
        <Text variant="caption" color="secondaryText">
          {t('reviews.verifiedCount', { count: rating.reviewCount })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  inline: {
    minHeight: typography.heading.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  details: { flex: 1, gap: spacing.xs },
});
