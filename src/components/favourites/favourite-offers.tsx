import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components/design-system';
import { formatMainProducts } from '@/components/farm/farm-card';
import { BasketRow } from '@/components/surplus/basket-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { excludeEndedBaskets } from '@/lib/basket-availability';
import type { FarmSummary, Favourite } from '@/services/api/generated';

export function FavouriteOffers({ favourite: { baskets, farm, type } }: { favourite: Favourite }) {
  const { t } = useTranslation();
  const now = useNow();
  const liveBaskets = excludeEndedBaskets(baskets, now);

  if (farm) return <HarvestRow farm={farm} />;
  if (liveBaskets.length === 0) {
    return (
      <Text variant="small" color="secondaryText">
        {t(`favourites.noOffers.${type}`)}
      </Text>
    );
  }
  return liveBaskets.map((basket) => (
    <BasketRow key={basket.id} basket={basket} photoSize="small" />
  ));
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
