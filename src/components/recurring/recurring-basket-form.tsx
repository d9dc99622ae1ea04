import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AllergenField } from '@/components/basket-form/allergen-field';
import { CategoryField } from '@/components/basket-form/category-field';
import { DescriptionField, PhotoAndTitleFields } from '@/components/basket-form/description-fields';
import { ErrorSummary } from '@/components/basket-form/error-summary';
import { PriceFields } from '@/components/basket-form/price-fields';
import { QuantityField } from '@/components/basket-form/quantity-field';
import { showToast } from '@/components/design-system';
import { CatalogFormLayout } from '@/components/farm-catalog/catalog-form-layout';
import {
  useDeleteRecurringBasket,
  useSaveRecurringBasket,
} from '@/hooks/schedules/use-recurring-baskets';
import { DEFAULT_SCHEDULE, recurringBasketSchema, toScheduleValues } from '@/lib/basket-schedule';
import { getLanguage } from '@/lib/i18n';
import { toContentInput, toContentValues } from '@/lib/shop-baskets';
import { setFormErrors } from '@/services/api/error-messages';
import type { RecurringBasket } from '@/services/api/generated';

import { ScheduleFields } from './schedule-fields';

/** Edits `recurringBasket`, or creates one without it. */
export function RecurringBasketForm({ recurringBasket }: { recurringBasket?: RecurringBasket }) {
  const { t } = useTranslation();
  const save = useSaveRecurringBasket(recurringBasket?.id);
  const deletion = useDeleteRecurringBasket();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    resolver: zodResolver(recurringBasketSchema),
    defaultValues: {
      ...toContentValues(recurringBasket, getLanguage()),
      ...toScheduleValues(recurringBasket?.schedule ?? DEFAULT_SCHEDULE),
    },
    mode: 'onTouched',
  });

  function submitForm() {
    Keyboard.dismiss();
    return form.handleSubmit((values) =>
      save.mutate(
        { ...toContentInput(values), schedule: values.schedule },
        {
          onSuccess: () => showToast(t('recurring.form.saved')),
          onError: (error) => setFormErrors(form, error, { photoId: 'photo' }),
        },
      ),
    )();
  }

  function deleteRecurringBasket(recurringBasketId: string) {
    deletion.mutate(recurringBasketId, {
      onSuccess: () => showToast(t('recurring.deletion.success')),
    });
  }

  return (
    <FormProvider {...form}>
      <CatalogFormLayout
        saveMutation={save}
        onSave={submitForm}
        disabledReason={isUploading ? t('photos.uploading') : undefined}
        errorSummary={<ErrorSummary />}
        removal={
          recurringBasket && {
            mutation: deletion,
            label: t('recurring.deletion.label'),
            title: t('recurring.deletion.title', { title: recurringBasket.title }),
            message: t('recurring.deletion.message'),
            onConfirm: () => deleteRecurringBasket(recurringBasket.id),
          }
        }
      >
        <PhotoAndTitleFields onUploadingChange={setIsUploading} />
        <PriceFields />
        <QuantityField />
        <ScheduleFields />
        <CategoryField />
        <AllergenField />
        <DescriptionField />
      </CatalogFormLayout>
    </FormProvider>
  );
}
