import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClosureNotice } from '@/components/closures/closure-notice';
import { DateField } from '@/components/common/date-field';
import { SectionHeading, showToast, Text } from '@/components/design-system';
import { CatalogFormLayout } from '@/components/farm-catalog/catalog-form-layout';
import { useAddClosure } from '@/hooks/schedules/use-closures';
import { useNow } from '@/hooks/use-now';
import { addCalendarDays, formatIsoDate } from '@/lib/dates';
import { setFormErrors } from '@/services/api/error-messages';
import type { ClosedDays } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

const MAX_DAYS_AHEAD = 365;

export function NewClosureScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const isFarm = useCurrentUser()?.partner?.type === 'farm';
  const addition = useAddClosure();
  const getIsoDate = (dayOffset: number) => formatIsoDate(addCalendarDays(now, dayOffset));
  const form = useForm<ClosedDays>({
    defaultValues: { firstDay: getIsoDate(1), lastDay: getIsoDate(1) },
  });
  const [firstDay, lastDay] = useWatch({ control: form.control, name: ['firstDay', 'lastDay'] });
  const { errors } = form.formState;

  function changeDays(newFirstDay: string, newLastDay: string) {
    form.clearErrors();
    form.setValue('firstDay', newFirstDay, { shouldDirty: true });
    form.setValue('lastDay', newLastDay < newFirstDay ? newFirstDay : newLastDay, {
      shouldDirty: true,
    });
  }

  const submitForm = form.handleSubmit((closedDays) =>
    addition.mutate(closedDays, {
      onSuccess: () => showToast(t('closures.form.saved')),
      onError: (error) => setFormErrors(form, error),
    }),
  );

  return (
    <FormProvider {...form}>
      <CatalogFormLayout saveMutation={addition} onSave={submitForm} removal={undefined}>
        <Text color="secondaryText">
          {t(isFarm ? 'closures.form.farmHint' : 'closures.form.shopHint')}
        </Text>
        <DateField
          label={t('closures.form.firstDay')}
          value={firstDay}
          min={getIsoDate(0)}
          max={getIsoDate(MAX_DAYS_AHEAD)}
          error={errors.firstDay?.message}
          onChange={(day) => changeDays(day, lastDay)}
        />
        <DateField
          label={t('closures.form.lastDay')}
          value={lastDay}
          min={firstDay}
          max={getIsoDate(MAX_DAYS_AHEAD)}
          error={errors.lastDay?.message}
          onChange={(day) => changeDays(firstDay, day)}
        />
        <SectionHeading title={t('closures.form.preview')} />
        <ClosureNotice closure={{ firstDay, lastDay }} />
      </CatalogFormLayout>
    </FormProvider>
  );
}
