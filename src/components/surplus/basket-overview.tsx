import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  ChipGroup,
  ListRow,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/design-system';
import { PartnerLinkRow } from '@/components/partners/partner-link-row';
import { spacing } from '@/constants/theme';
import { useRatingLabels } from '@/hooks/reviews/use-rating-labels';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocationLabel } from '@/hooks/use-location-label';
import { useNow } from '@/hooks/use-now';
import { getBasketAvailability, isLowStock } from '@/lib/basket-availability';
import { getBasketSlot } from '@/lib/basket-slot';
import { formatDiscount } from '@/lib/money';
import type { Basket } from '@/services/api/generated';

import { AllergenRow } from './allergen-row';

export function BasketOverview({ basket }: { basket: Basket }) {
  const { t } = useTranslation();
  const { formatPrice, formatTimeWindow } = useFormatters();
  const { appendRating } = useRatingLabels();
  const locationLabel = useLocationLabel(basket.partner.location);

  return (
    <>
      <ChipGroup>
        <Badge tone="discount" label={formatDiscount(basket.discountPercent)} />
        <StockBadge basket={basket} />
      </ChipGroup>
      <View style={styles.group}>
        <Text role="heading" variant="title">
          {basket.title}
        </Text>
        <View accessible style={styles.prices}>
          <Text variant="amount" color="primary">
            {formatPrice(basket.priceCents)}
          </Text>
          <Text variant="small" color="secondaryText">
            {t('basket.insteadOf')}
          </Text>
          <Text variant="small" color="secondaryText" style={styles.originalValue}>
            {formatPrice(basket.originalValueCents)}
          </Text>
        </View>
        {!!basket.description && (
          <Text variant="small" color="secondaryText">
            {basket.description}
          </Text>
        )}
      </View>
      <View style={styles.group}>
        <PartnerLinkRow
          partnerId={basket.partner.id}
          title={basket.partner.name}
          subtitle={appendRating(locationLabel, basket.partner.rating)}
        />
        <ListRow
          icon="time-outline"
          title={formatTimeWindow(getBasketSlot(basket))}
          subtitle={t('basket.collectInStore')}
        />
        <AllergenRow allergens={basket.allergens} />
      </View>
    </>
  );
}

function StockBadge({ basket }: { basket: Basket }) {
  const { t } = useTranslation();
  const availability = getBasketAvailability(basket, useNow());
  const count = basket.remaining;

  if (availability !== 'available') {
    return <Badge icon="close-circle-outline" label={t(`basket.${availability}.label`)} />;
  }
  if (isLowStock(basket)) {
    return (
      <Badge tone="warning" icon="hourglass-outline" label={t('home.basket.lowStock', { count })} />
    );
  }
  return <Badge icon="basket-outline" label={t('home.basket.available', { count })} />;
}

export function BasketOverviewSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="40%" height={26} />
      <Skeleton width="75%" height={32} />
      <Skeleton width="50%" height={24} />
      <Skeleton height={42} />
      <Skeleton height={42} />
      <Skeleton height={42} />
      <Skeleton height={120} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  originalValue: { textDecorationLine: 'line-through' },
});
