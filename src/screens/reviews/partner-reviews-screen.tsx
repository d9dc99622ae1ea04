import type { StaticScreenProps } from '@react-navigation/native';

import { ReviewList } from '@/components/reviews/review-list';
import { usePartnerReviews } from '@/hooks/reviews/use-reviews';

export function PartnerReviewsScreen({ route }: StaticScreenProps<{ partnerId: string }>) {
  const { partnerId } = route.params;
  const query = usePartnerReviews(partnerId);
  return <ReviewList partnerId={partnerId} query={query} />;
}
