import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, ListRow, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { getBasketSlot } from '@/lib/basket-slot';
import { getReservedQuantity } from '@/lib/shop-baskets';
import type { ShopBasket } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { BasketStatusBadge } from './basket-status-badge';

export function ShopBasketCard({ basket, onPress }: { basket: ShopBasket; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatPrice, formatTimeWindow } = useFormatters();
  const { quantity, status } = basket;
  const stockLabel =
    status === 'draft'
      ? t('shop.basketCount', { count: quantity })
      : t('shop.offers.reserved', { count: getReservedQuantity(basket), quantity });

  return (
    <Card onPress={onPress}>
      <ListRow
        photoUri={resolveServerUrl(basket.photo.cardUrl)}
        title={basket.title}
        subtitle={formatTimeWindow(getBasketSlot(basket))}
        accessory={<Icon name="ellipsis-horizontal" />}
      />
      <Divider />
      <View style={styles.summary}>
        <BasketStatusBadge status={status} />
        <Text variant="caption" color="secondaryText" style={styles.stock}>
          {stockLabel}
        </Text>
        <Text variant="bodyStrong" color="primary">
          {formatPrice(basket.priceCents)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stock: { flexGrow: 1 },
});
