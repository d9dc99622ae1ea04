import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import {
  CatalogFormSkeleton,
  MissingItemState,
} from '@/components/farm-catalog/catalog-form-states';
import { ProductForm } from '@/components/farm-catalog/product-form';
import { useFarmCatalog } from '@/hooks/farm/use-farm-catalog';
import type { Product } from '@/services/api/generated';

export function NewProductScreen() {
  return <ProductForm />;
}

export function EditProductScreen({ route }: StaticScreenProps<{ productId: string }>) {
  const query = useFarmCatalog();
  return (
    <QueryView query={query} skeleton={<CatalogFormSkeleton />}>
      {({ products }) => (
        <ProductEditor initialProduct={products.find(({ id }) => id === route.params.productId)} />
      )}
    </QueryView>
  );
}

/** Keeps the form mounted when its own removal takes the product out of the catalog. */
function ProductEditor({ initialProduct }: { initialProduct: Product | undefined }) {
  const { t } = useTranslation();
  const [product] = useState(initialProduct);
  if (!product) return <MissingItemState title={t('farmCatalog.products.missing')} />;
  return <ProductForm product={product} />;
}
