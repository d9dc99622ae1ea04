import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LoadFailure } from '@/components/common/load-failure';
import { Button, SectionHeading, Skeleton, SkeletonGroup } from '@/components/design-system';
import { usePartnerReviews } from '@/hooks/reviews/use-reviews';
import type { Rating } from '@/services/api/generated';

import { RatingSummary } from './rating';
import { ReviewCard } from './review-card';

const PREVIEW_REVIEW_COUNT = 2;

/** The rating and the latest reviews on a partner's page. */
export function PartnerReviewSection({ partnerId, rating }: { partnerId: string; rating: Rating }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: reviews, error, isLoading, refetch } = usePartnerReviews(partnerId);
  return (
    <>
      <SectionHeading title={t('reviews.title')} />
      <RatingSummary rating={rating} />
      {isLoading && (
        <SkeletonGroup>
          <Skeleton height={120} />
        </SkeletonGroup>
      )}
      {reviews?.slice(0, PREVIEW_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {error && <LoadFailure error={error} onRetry={() => refetch()} />}
      {rating.reviewCount > PREVIEW_REVIEW_COUNT && (
        <Button
          variant="outline"
          label={t('reviews.seeAll', { count: rating.reviewCount })}
          onPress={() => navigation.navigate('PartnerReviews', { partnerId })}
        />
      )}
    </>
  );
}
