import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Text } from '@/components/design-system';
import { OfferCard } from '@/components/home/offer-card';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocationLabel } from '@/hooks/use-location-label';
import { useToday } from '@/hooks/use-now';
import { formatUpcomingDay } from '@/lib/weekly-windows';
import type { FarmSummary } from '@/services/api/generated';

import { handoverModeIcons } from './handover-mode-icons';

const MAIN_PRODUCT_COUNT = 3;

export function formatMainProducts(productNames: string[]): string {
  const ellipsis = productNames.length > MAIN_PRODUCT_COUNT ? '…' : '';
  return productNames.slice(0, MAIN_PRODUCT_COUNT).join(', ') + ellipsis;
}

export const FarmCard = memo(function FarmCard({ farm }: { farm: FarmSummary }) {
  const { t } = useTranslation();
  const { formatPrice, formatUnit, language } = useFormatters();
  const handoverDay = formatUpcomingDay(farm.nextHandover.start, useToday(), language);
  const navigation = useNavigation();
  const locationLabel = useLocationLabel(farm.location);

  return (
    <OfferCard
      partner={farm}
      photo={farm.photo}
      badges={farm.handoverModes.map((mode) => (
        <Badge
          key={mode}
          tone="surface"
          icon={handoverModeIcons[mode]}
          label={t(`farm.shortHandoverModes.${mode}`)}
        />
      ))}
      title={farm.name}
      subtitle={`${formatMainProducts(farm.productNames)}\n${locationLabel}`}
      schedule={t('farm.card.nextHandover', { day: handoverDay })}
      price={
        <Text variant="caption" color="secondaryText">
          {t('farm.card.from')}{' '}
          <Text variant="price" color="primary">
            {formatPrice(farm.lowestPriceCents)}
          </Text>
          /{formatUnit(farm.lowestPriceUnit)}
        </Text>
      }
      onPress={() => navigation.navigate('Partner', { partnerId: farm.id })}
    />
  );
});
