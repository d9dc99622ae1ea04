import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { formatFixedPoint } from '@/lib/numbers';
import type { Rating } from '@/services/api/generated';

export function useRatingLabels() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const formatAverage = (rating: Rating) => formatFixedPoint(rating.averageTenths, 1, language);
  const formatRating = (rating: Rating) =>
    t('reviews.rating', { average: formatAverage(rating), count: rating.reviewCount });
  const appendRating = (label: string, rating: Rating | undefined) =>
    rating ? `${label} · ${formatRating(rating)}` : label;
  return { formatAverage, formatRating, appendRating };
}
