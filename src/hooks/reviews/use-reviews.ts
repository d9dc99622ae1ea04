import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { farmKeys } from '@/hooks/farm/use-farm-list';
import { invalidateOrders } from '@/hooks/orders/order-cache';
import { invalidatePartnerProfiles } from '@/hooks/partners/use-partner-profile';
import { invalidateBaskets } from '@/hooks/surplus/use-basket';
import {
  getOwnReview,
  listPartnerReviews,
  listReceivedReviews,
  publishReview,
  replyToReview,
  type ReplyInput,
  type ReviewInput,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions, createQueryKeys } from '@/services/api/query-options';

const reviewKeys = createQueryKeys('reviews');

export function invalidateReviews(): void {
  void queryClient.invalidateQueries({ queryKey: reviewKeys.all });
  invalidatePartnerProfiles();
}

export function usePartnerReviews(partnerId: string) {
  return useInfiniteQuery(
    createPagedQueryOptions(reviewKeys.list({ partnerId }), (cursor) =>
      listPartnerReviews({ path: { partnerId }, query: { cursor } }),
    ),
  );
}

export function useReceivedReviews() {
  return useInfiniteQuery(
    createPagedQueryOptions(reviewKeys.list({ scope: 'received' }), (cursor) =>
      listReceivedReviews({ query: { cursor } }),
    ),
  );
}

export function useOwnReview(orderId: string) {
  return useQuery({
    queryKey: reviewKeys.detail(orderId),
    queryFn: async () => (await getOwnReview({ path: { orderId } })).data,
  });
}

export function usePublishReview(orderId: string) {
  return useMutation({
    mutationFn: (body: ReviewInput) => publishReview({ path: { orderId }, body }),
    onSettled: () => {
      invalidateOrders();
      invalidateReviews();
      invalidateBaskets();
      void queryClient.invalidateQueries({ queryKey: farmKeys.all });
    },
  });
}

export function useReplyToReview(reviewId: string) {
  return useMutation({
    mutationFn: (body: ReplyInput) => replyToReview({ path: { reviewId }, body }),
    onSettled: invalidateReviews,
  });
}
