import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/design-system';
import { useRemoveProduct, useSaveProduct } from '@/hooks/farm/use-catalog-mutations';
import { getProductFormValues, productFormSchema } from '@/lib/farm-catalog-forms';
import { getLanguage } from '@/lib/i18n';
import { setFormErrors } from '@/services/api/error-messages';
import type { Product } from '@/services/api/generated';

import { CatalogFormLayout } from './catalog-form-layout';
import { ProductFields } from './product-fields';

/** Edits `product`, or creates one without it. */
export function ProductForm({ product }: { product?: Product }) {
  const { t } = useTranslation();
  const save = useSaveProduct(product?.id);
  const removal = useRemoveProduct();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: getProductFormValues(product, getLanguage()),
  });

  const submitForm = form.handleSubmit((input) =>
    save.mutate(input, {
      onSuccess: () => showToast(t('farmCatalog.productForm.saved')),
      onError: (error) =>
        setFormErrors(form, error, { photoId: 'photo', unitPriceCents: 'unitPrice' }),
    }),
  );

  function removeProduct(productId: string) {
    removal.mutate(productId, { onSuccess: () => showToast(t('farmCatalog.productForm.removed')) });
  }

  return (
    <FormProvider {...form}>
      <CatalogFormLayout
        saveMutation={save}
        onSave={submitForm}
        disabledReason={isUploading ? t('photos.uploading') : undefined}
        removal={
          product && {
            mutation: removal,
            label: t('farmCatalog.productForm.remove'),
            title: t('farmCatalog.productForm.removeTitle', { name: product.name }),
            message: t('farmCatalog.productForm.removeMessage'),
            onConfirm: () => removeProduct(product.id),
          }
        }
      >
        <ProductFields onUploadingChange={setIsUploading} />
      </CatalogFormLayout>
    </FormProvider>
  );
}
