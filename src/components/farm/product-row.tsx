import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconButton, ListRow, Stepper } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { quantitySteps } from '@/lib/quantities';
import { MAX_LINE_THOUSANDTHS } from '@/lib/request-draft';
import type { Product } from '@/services/api/generated';
import { setDraftQuantity } from '@/stores/request-draft-store';

import { useProductRowContent } from './use-product-row-content';

type QuantityControlProps = { farmId: string; product: Product; quantityThousandths: number };
type ProductRowProps = QuantityControlProps & { isFarmListed: boolean };

export const ProductRow = memo(function ProductRow({ isFarmListed, ...props }: ProductRowProps) {
  const { t } = useTranslation();
  const content = useProductRowContent(props.product);
  const trailing = props.product.isAvailable ? (
    isFarmListed && <QuantityControl {...props} />
  ) : (
    <Badge icon="close-circle-outline" label={t('farm.unavailable')} />
  );

  return (
    <Card>
      <ListRow {...content} trailing={trailing} />
    </Card>
  );
});

function QuantityControl({ farmId, product, quantityThousandths }: QuantityControlProps) {
  const { t } = useTranslation();
  const { formatQuantity, formatQuantityInput } = useFormatters();
  const { name, unit } = product;
  const changeQuantity = (thousandths: number) => setDraftQuantity(farmId, product, thousandths);

  if (quantityThousandths === 0) {
    return (
      <IconButton
        icon="add"
        label={t('farm.page.add', { name })}
        onPress={() => changeQuantity(quantitySteps[unit])}
      />
    );
  }
  return (
    <Stepper
      label={name}
      value={quantityThousandths}
      min={0}
      max={MAX_LINE_THOUSANDTHS}
      step={quantitySteps[unit]}
      formatValue={(value) =>
        unit === 'kg' ? formatQuantity(value, unit) : formatQuantityInput(value)
      }
      onChange={changeQuantity}
    />
  );
}
