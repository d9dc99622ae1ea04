import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { showToast } from '@/components/design-system';
import { HandoverCard } from '@/components/farm/handover-card';
import { useRemoveHandoverOption, useSaveHandoverOption } from '@/hooks/farm/use-catalog-mutations';
import { useFarmCatalog } from '@/hooks/farm/use-farm-catalog';
import { getHandoverFormValues, handoverFormSchema } from '@/lib/farm-catalog-forms';
import { findHandoverOption, type HandoverOptionKey } from '@/lib/handover-options';
import { getLanguage } from '@/lib/i18n';
import { setFormErrors } from '@/services/api/error-messages';
import type { FarmCatalog } from '@/services/api/generated';

import { CatalogFormLayout } from './catalog-form-layout';
import { CatalogFormSkeleton } from './catalog-form-states';
import { DeliveryFields } from './delivery-fields';
import { WeeklyWindowsFields } from './weekly-windows-fields';

/** Starts, changes or stops the offer of one handover option. */
export function HandoverOptionForm(props: HandoverOptionKey) {
  const query = useFarmCatalog();
  return (
    <QueryView query={query} skeleton={<CatalogFormSkeleton />}>
      {(catalog) => <LoadedForm catalog={catalog} {...props} />}
    </QueryView>
  );
}

function LoadedForm({ catalog, mode, relayPoint }: HandoverOptionKey & { catalog: FarmCatalog }) {
  const { t } = useTranslation();
  const save = useSaveHandoverOption();
  const removal = useRemoveHandoverOption();
  // Read once, so that the form does not change while it closes after a save or a removal.
  const [option] = useState(() => findHandoverOption(catalog, { mode, relayPoint }));
  const form = useForm({
    resolver: zodResolver(handoverFormSchema),
    defaultValues: getHandoverFormValues(mode, option, getLanguage()),
  });
  const confirmChange = () => showToast(t('farmCatalog.handover.saved'));

  const submitForm = form.handleSubmit((fields) =>
    save.mutate(
      { ...fields, mode, relayPointId: relayPoint?.id },
      {
        onSuccess: confirmChange,
        onError: (error) => setFormErrors(form, error, { deliveryFeeCents: 'deliveryFee' }),
      },
    ),
  );

  return (
    <FormProvider {...form}>
      <CatalogFormLayout
        saveMutation={save}
        onSave={submitForm}
        removal={
          option && {
            mutation: removal,
            label: t('farmCatalog.handover.remove'),
            title: t('farmCatalog.handover.removeTitle'),
            message: t('farmCatalog.handover.removeMessage'),
            onConfirm: () => removal.mutate(option.id, { onSuccess: confirmChange }),
          }
        }
      >
        {relayPoint && <HandoverCard option={{ mode, relayPoint }} />}
        {mode === 'delivery' && <DeliveryFields />}
        <WeeklyWindowsFields />
      </CatalogFormLayout>
    </FormProvider>
  );
}
