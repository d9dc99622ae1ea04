import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { ReplySheet } from '@/components/pro/reply-sheet';
import { ReviewList } from '@/components/reviews/review-list';
import { useReceivedReviews, useReplyToReview } from '@/hooks/reviews/use-reviews';
import type { Review } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

export function ReceivedReviewsScreen() {
  const { t } = useTranslation();
  const query = useReceivedReviews();
  const partnerId = useCurrentUser()?.partner?.id;
  // Not in the row, which the list reuses for another review when a new one arrives.
  const [selectedReview, setSelectedReview] = useState<Review>();

  function renderReplyButton(review: Review) {
    if (review.reply) return null;
    return (
      <Button
        variant="text"
        icon="chatbubble-outline"
        label={t('pro.reply.open')}
        aria-label={t('pro.reply.title', { name: review.customerName })}
        onPress={() => setSelectedReview(review)}
      />
    );
  }

  return (
    <>
      <ReviewList partnerId={partnerId} query={query} renderAction={renderReplyButton} />
      {selectedReview && (
        <ReviewReplySheet review={selectedReview} onClose={() => setSelectedReview(undefined)} />
      )}
    </>
  );
}

function ReviewReplySheet({ review, onClose }: { review: Review; onClose: () => void }) {
  const { t } = useTranslation();
  const mutation = useReplyToReview(review.id);
  return (
    <ReplySheet
      customerName={review.customerName}
      message={t('reviews.replyMessage')}
      mutation={mutation}
      onClose={onClose}
    />
  );
}
