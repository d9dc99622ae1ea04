import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/design-system';
import { ReportButton } from '@/components/moderation/report-button';
import { PhotoAttachment } from '@/components/photos/photo-attachment';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Review } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { Stars } from './stars';

type ReviewCardProps = {
  review: Review;
  /** A text button beside the one that reports the review. */
  action?: ReactNode;
};

export function ReviewCard({ review, action }: ReviewCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, customerName, starCount, body, photo, reply } = review;
  const user = useCurrentUser();
  const isOwnReview = user?.id === review.customerId;
  const isOwnReply = user?.partner?.id === review.partnerId;
  return (
    <Card>
      <View>
        <View style={styles.row}>
          <Text variant="smallStrong" style={styles.name}>
            {customerName}
          </Text>
          <Stars starCount={starCount} label={t('reviews.stars', { count: starCount })} />
        </View>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {`${formatDate(review.createdAt)} · ${review.orderTitle}`}
        </Text>
      </View>
      {!!body && <Text variant="small">{body}</Text>}
      {photo && (
        <PhotoAttachment photo={photo} label={t('photos.sentBy', { name: customerName })} />
      )}
      {reply && (
        <Card fill="mutedSurface" style={styles.reply}>
          <Text variant="captionStrong">{t('reviews.replyBy', { name: review.partnerName })}</Text>
          <Text variant="small">{reply.body}</Text>
          {!isOwnReply && (
            <View style={styles.actions}>
              <ReportButton isCompact target={{ type: 'reviewReply', id }} />
            </View>
          )}
        </Card>
      )}
      {!isOwnReview && (
        <View style={styles.actions}>
          {action}
          <ReportButton isCompact target={{ type: 'review', id }} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  reply: { gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
});
