import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useRatingLabels } from '@/hooks/reviews/use-rating-labels';
import { useLocationLabel } from '@/hooks/use-location-label';
import type { PartnerProfile } from '@/services/api/generated';

export function PartnerHeading({ partner }: { partner: PartnerProfile }) {
  const { appendRating } = useRatingLabels();
  const locationLabel = useLocationLabel(partner.location);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {partner.name}
      </Text>
      <Text variant="small" color="secondaryText">
        {appendRating(locationLabel, partner.rating)}
      </Text>
      {!!partner.description && <Text variant="small">{partner.description}</Text>}
    </View>
  );
}

export function LegalIdentity({ partner }: { partner: PartnerProfile }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondaryText">
      {t('partnerProfile.legalIdentity', { legalName: partner.legalName, siret: partner.siret })}
    </Text>
  );
}

export function PartnerSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="75%" height={32} />
      <Skeleton width="40%" />
      <Skeleton height={26} />
      <Skeleton width="50%" height={22} />
      <Skeleton height={82} />
      <Skeleton height={82} />
      <Skeleton height={82} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
