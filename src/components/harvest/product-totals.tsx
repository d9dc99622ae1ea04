import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup, Text } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { ProductTotal } from '@/lib/harvest-list';
import { resolveServerUrl } from '@/services/api/server-url';

export function ProductTotals({ products }: { products: ProductTotal[] }) {
  return (
    <RowGroup>
      {products.map((product) => (
        <ProductTotalRow key={product.key} product={product} />
      ))}
    </RowGroup>
  );
}

function ProductTotalRow({ product }: { product: ProductTotal }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const quantity = formatQuantity(product.quantityThousandths, product.unit);
  const orderCountLabel = t('harvest.orderCount', { count: product.orderCount });

  return (
    <View accessible role="group" aria-label={`${product.name}, ${quantity}, ${orderCountLabel}`}>
      <ListRow
        photoUri={resolveServerUrl(product.photo.cardUrl)}
        photoSize="small"
        title={product.name}
        subtitle={orderCountLabel}
        trailing={
          <Text variant="price" color="primary">
            {quantity}
          </Text>
        }
      />
    </View>
  );
}
