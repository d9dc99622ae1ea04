import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Text } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { isLowStock } from '@/lib/basket-availability';
import { getBasketSlot } from '@/lib/basket-slot';
import type { Basket } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

type BasketRowProps = {
  basket: Basket;
  photoSize: ComponentProps<typeof ListRow>['photoSize'];
  /** Replaces the remaining quantity. */
  detail?: string;
  isTruncated?: boolean;
};

export function BasketRow({ basket, photoSize, detail, isTruncated }: BasketRowProps) {
  const { t } = useTranslation();
  const { formatPrice, formatTimeWindow } = useFormatters();
  const navigation = useNavigation();
  const count = basket.remaining;
  const stockKey = isLowStock(basket) ? 'lowStock' : 'available';
  const stockLabel = count > 0 ? t(`home.basket.${stockKey}`, { count }) : undefined;

  return (
    <ListRow
      photoUri={resolveServerUrl(basket.photo.cardUrl)}
      photoSize={photoSize}
      title={basket.title}
      subtitle={formatTimeWindow(getBasketSlot(basket))}
      detail={detail ?? stockLabel}
      isTruncated={isTruncated}
      accessory={null}
      trailing={
        count > 0 ? (
          <Text variant="bodyStrong" color="primary">
            {formatPrice(basket.priceCents)}
          </Text>
        ) : (
          <Badge icon="close-circle-outline" label={t('home.basket.soldOut')} />
        )
      }
      onPress={() => navigation.navigate('BasketDetail', { basketId: basket.id }, { pop: true })}
    />
  );
}
