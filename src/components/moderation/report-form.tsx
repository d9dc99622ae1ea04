import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Chip, ChipGroup, Field, FormTextField, showToast } from '@/components/design-system';
import { ConfirmationStep } from '@/components/pro/confirmation-step';
import { useReportContent } from '@/hooks/moderation/use-report-content';
import { createTextSchema } from '@/lib/field-schemas';
import { translateError } from '@/lib/i18n';
import type { ReportTarget } from '@/services/api/generated';

const MAX_DETAILS_LENGTH = 500;

const reasons = ['offensive', 'misleading', 'unsafe', 'spam', 'other'] as const;

const reportSchema = z.object({
  reason: z.enum(reasons, translateError('moderation.report.reasonRequired')),
  details: createTextSchema(MAX_DETAILS_LENGTH),
});

type ReportValues = z.infer<typeof reportSchema>;

export type ReportFormProps = {
  target: ReportTarget;
  onSent: () => void;
  onBack: () => void;
  onDirtyChange: (isDirty: boolean) => void;
};

export function ReportForm({ target, onSent, onBack, onDirtyChange }: ReportFormProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { details: '' } });
  const mutation = useReportContent();
  const hasDetails = Boolean(form.formState.dirtyFields.details);

  useEffect(() => {
    onDirtyChange(hasDetails);
    return () => onDirtyChange(false);
  }, [hasDetails, onDirtyChange]);

  function confirmReport() {
    showToast(t('moderation.report.sent'));
    onSent();
  }

  return (
    <ConfirmationStep
      message={t('moderation.report.message')}
      confirmLabel={t('moderation.report.send')}
      mutation={mutation}
      onConfirm={form.handleSubmit((values) =>
        mutation.mutate({ target, ...values }, { onSuccess: confirmReport }),
      )}
      onBack={onBack}
    >
      <ReasonField control={form.control} />
      <FormTextField
        control={form.control}
        name="details"
        label={t('moderation.report.details')}
        multiline
      />
    </ConfirmationStep>
  );
}

function ReasonField({ control }: { control: Control<ReportValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  const { value, onChange } = field;
  const label = t('moderation.report.reason');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={t(`moderation.report.reasons.${reason}`)}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
