import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Text } from '@/components/design-system';
import { formatMainProducts } from '@/components/farm/farm-card';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { isLowStock } from '@/lib/basket-availability';
import type { Basket, FarmSummary, Favourite } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

export function FavouriteOffers({ favourite: { baskets, farm, type } }: { favourite: Favourite }) {
  const { t } = useTranslation();
  const now = useNow();
  const liveBaskets = baskets.filter((basket) => new Date(basket.slotEnd) > now);

  if (farm) return <HarvestRow farm={farm} />;
  if (liveBaskets.length === 0) {
    return (
      <Text variant="small" color="secondaryText">
        {t(`favourites.noOffers.${type}`)}
      </Text>
    );
  }
  return liveBaskets.map((basket) => <BasketRow key={basket.id} basket={basket} />);
}

function BasketRow({ basket }: { basket: Basket }) {
  const { t } = useTranslation();
  const { formatPrice, formatTimeWindow } = useFormatters();
  const navigation = useNavigation();
  const count = basket.remaining;
  const stockKey = isLowStock(basket) ? 'lowStock' : 'available';

  return (
    <ListRow
      photoUri={resolveServerUrl(basket.photo.cardUrl)}
      photoSize="small"
      title={basket.title}
      subtitle={formatTimeWindow({ start: basket.slotStart, end: basket.slotEnd })}
      detail={count > 0 ? t(`home.basket.${stockKey}`, { count }) : undefined}
      accessory={
        count > 0 ? (
          <Text variant="bodyStrong" color="primary">
            {formatPrice(basket.priceCents)}
          </Text>
        ) : (
          <Badge icon="close-circle-outline" label={t('home.basket.soldOut')} />
        )
      }
      onPress={() => navigation.navigate('BasketDetail', { basketId: basket.id })}
    />
  );
}

function HarvestRow({ farm }: { farm: FarmSummary }) {
  const { t } = useTranslation();
  const { formatInlineDay } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="leaf-outline"
      title={formatMainProducts(farm.productNames)}
      subtitle={t('farm.card.nextHandover', { day: formatInlineDay(farm.nextHandover.start) })}
      onPress={() => navigation.navigate('Partner', { partnerId: farm.id })}
    />
  );
}
