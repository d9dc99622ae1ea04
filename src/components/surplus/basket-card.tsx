import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/design-system';
import { OfferCard } from '@/components/home/offer-card';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';
import { isLowStock } from '@/lib/basket-availability';
import { getBasketSlot } from '@/lib/basket-slot';
import { formatTimeWindow } from '@/lib/dates';
import { formatProximity, type Coordinates } from '@/lib/distance';
import { formatDiscount } from '@/lib/money';
import type { Basket } from '@/services/api/generated';

type BasketCardProps = {
  basket: Basket;
  /** Without a position, the card names the municipality instead of the distance. */
  position?: Coordinates;
};

export const BasketCard = memo(function BasketCard({ basket, position }: BasketCardProps) {
  const { t } = useTranslation();
  const { formatPrice, language } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const { name: shopName, location } = basket.partner;
  const locationLabel = formatProximity(location, position, language);
  const originalValue = formatPrice(basket.originalValueCents);
  const price = formatPrice(basket.priceCents);

  return (
    <OfferCard
      partner={basket.partner}
      photo={basket.photo}
      isDimmed={basket.remaining === 0}
      badges={<BasketBadges basket={basket} />}
      title={basket.title}
      subtitle={`${shopName} · ${locationLabel}`}
      schedule={formatTimeWindow(getBasketSlot(basket), today, language)}
      price={
        <View
          role="group"
          aria-label={t('home.basket.prices', { price, originalValue })}
          style={styles.prices}
        >
          <Text variant="caption" color="secondaryText" style={styles.originalValue}>
            {originalValue}
          </Text>
          <Text variant="price" color="primary">
            {price}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('BasketDetail', { basketId: basket.id })}
    />
  );
});

function BasketBadges({ basket }: { basket: Basket }) {
  const { t } = useTranslation();
  const count = basket.remaining;
  if (count === 0) {
    return <Badge tone="surface" icon="close-circle-outline" label={t('home.basket.soldOut')} />;
  }
  const stockKey = isLowStock(basket) ? 'lowStock' : 'available';
  return (
    <>
      <Badge tone="discount" label={formatDiscount(basket.discountPercent)} />
      <Badge tone="surface" label={t(`home.basket.${stockKey}`, { count })} />
    </>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  originalValue: { textDecorationLine: 'line-through' },
});
