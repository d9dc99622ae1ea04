import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, ScalePressable, Text } from '@/components/design-system';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Cluster } from '@/lib/map-camera';

import type { MapOffer } from './map-offer';

/** The space that a pin needs in order not to cover another. */
export const PRICE_PIN_SIZE = { width: 92, height: MIN_TOUCH_TARGET };
const MAX_FONT_SCALE = 1.2;

type PricePinProps = { offers: Cluster<MapOffer>; isSelected: boolean; onPress: () => void };

/** Shows the lowest price of the `offers` in stock, and their count if there are several. */
export function PricePin({ offers, isSelected, onPress }: PricePinProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const count = offers.length;
  const prices = offers.filter((offer) => !offer.isSoldOut).map((offer) => offer.priceCents);
  const price = prices.length > 0 ? formatPrice(Math.min(...prices)) : t('home.basket.soldOut');

  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${count > 1 ? t('maps.cluster', { count }) : offers[0].title}, ${price}`}
      onPress={onPress}
      style={styles.pin}
    >
      <View style={[styles.bubble, isSelected && styles.selected]}>
        <Text
          variant="smallStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {price}
        </Text>
        {count > 1 && (
          <View style={styles.count}>
            <Text variant="badge" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {count}
            </Text>
          </View>
        )}
      </View>
      <View style={[styles.pointer, isSelected && styles.selected]} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    height: PRICE_PIN_SIZE.height,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  pointer: {
    width: 10,
    height: 10,
    marginTop: -6,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  selected: { backgroundColor: colors.primary },
  count: {
    minWidth: 20,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.cardBorder,
  },
}));
