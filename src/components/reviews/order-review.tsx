import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LoadFailure } from '@/components/common/load-failure';
import {
  Card,
  Notice,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/design-system';
import { useOwnReview } from '@/hooks/reviews/use-reviews';
import { hasErrorCode } from '@/services/api/api-error';
import type { Order } from '@/services/api/generated';

import { ReviewCard } from './review-card';
import { StarPicker } from './stars';

/** Invites the customer to review a completed order, and then shows their review. */
export function OrderReview({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orderId = order.id;

  if (order.isReviewed) return <OwnReview orderId={orderId} />;
  if (!order.allowedActions.includes('review')) return null;
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {t('reviews.invitation')}
      </Text>
      <StarPicker
        onChange={(starCount) => navigation.navigate('WriteReview', { orderId, starCount })}
      />
    </Card>
  );
}

function OwnReview({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const { data: review, error, isLoading, refetch } = useOwnReview(orderId);

  if (hasErrorCode(error, 'not_found')) return <Notice message={t('reviews.removed')} />;
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={96} />
      </SkeletonGroup>
    );
  }
  if (!review) return error && <LoadFailure error={error} onRetry={() => refetch()} />;
  return (
    <>
      <SectionHeading title={t('reviews.own')} />
      <ReviewCard review={review} />
    </>
  );
}
