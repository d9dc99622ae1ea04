import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/paged-list';
import { EmptyState } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { usePartnerProfile } from '@/hooks/partners/use-partner-profile';
import type { Review } from '@/services/api/generated';

import { RatingSummary } from './rating';
import { ReviewCard } from './review-card';

type ReviewListProps = {
  partnerId: string | undefined;
  query: UseInfiniteQueryResult<Review[]>;
  renderAction?: (review: Review) => ReactNode;
};

export function ReviewList({ partnerId, query, renderAction }: ReviewListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ReviewCard review={item} action={renderAction?.(item)} />}
      ListHeaderComponent={partnerId ? <RatingHeader partnerId={partnerId} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="star-outline"
          title={t('reviews.empty.title')}
          message={t('reviews.empty.message')}
        />
      }
    />
  );
}

function RatingHeader({ partnerId }: { partnerId: string }) {
  const rating = usePartnerProfile(partnerId).data?.rating;
  if (!rating) return null;
  return (
    <View style={styles.header}>
      <RatingSummary rating={rating} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
