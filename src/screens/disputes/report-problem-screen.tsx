import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/design-system';
import { DisputeReasonField } from '@/components/disputes/dispute-reason-field';
import { FeedbackFormLayout } from '@/components/orders/feedback-form-layout';
import { useOpenDispute } from '@/hooks/disputes/use-disputes';
import { disputeSchema } from '@/lib/feedback-schemas';

export function ReportProblemScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const mutation = useOpenDispute(orderId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(disputeSchema),
    defaultValues: { reason: undefined, description: '', photo: null },
  });
  const { value, onChange } = useController({ control, name: 'photo' }).field;

  return (
    <FeedbackFormLayout
      orderId={orderId}
      photoField={{ value, onChange, hint: t('disputes.form.photoHint'), isPrivate: true }}
      mutation={mutation}
      isDirty={formState.isDirty}
      submitLabel={t('disputes.form.send')}
      successMessage={t('disputes.form.sent')}
      onSubmit={handleSubmit(({ photo, ...values }) =>
        mutation.mutate({ ...values, photoId: photo?.id }),
      )}
    >
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <DisputeReasonField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('disputes.form.description')}
        hint={t('disputes.form.descriptionHint')}
        multiline
      />
    </FeedbackFormLayout>
  );
}
