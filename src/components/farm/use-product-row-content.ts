import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { parseLocalDateTime } from '@/lib/dates';
import type { Product } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

/** The `ListRow` props that describe a product, to a customer and to its farmer alike. */
export function useProductRowContent(product: Product) {
  const { t } = useTranslation();
  const { formatDate, formatUnitPrice } = useFormatters();
  const { availableFrom } = product;
  return {
    photoUri: resolveServerUrl(product.photo.cardUrl),
    title: product.name,
    subtitle: formatUnitPrice(product.unitPriceCents, product.unit),
    detail:
      availableFrom && t('farm.preOrder', { date: formatDate(parseLocalDateTime(availableFrom)) }),
  };
}
