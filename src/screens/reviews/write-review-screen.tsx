import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Field, FormTextField, Text } from '@/components/design-system';
import { FeedbackFormLayout } from '@/components/orders/feedback-form-layout';
import { StarPicker } from '@/components/reviews/stars';
import { usePublishReview } from '@/hooks/reviews/use-reviews';
import { reviewSchema, type StarCount } from '@/lib/feedback-schemas';

type WriteReviewScreenProps = StaticScreenProps<{ orderId: string; starCount?: StarCount }>;

export function WriteReviewScreen({ route }: WriteReviewScreenProps) {
  const { orderId, starCount } = route.params;
  const { t } = useTranslation();
  const mutation = usePublishReview(orderId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { starCount, body: '', photo: null },
  });
  const { value, onChange } = useController({ control, name: 'photo' }).field;

  return (
    <FeedbackFormLayout
      orderId={orderId}
      photoField={{ value, onChange }}
      mutation={mutation}
      isDirty={formState.isDirty}
      submitLabel={t('reviews.form.publish')}
      successMessage={t('reviews.form.published')}
      onSubmit={handleSubmit(({ photo, ...values }) =>
        mutation.mutate({ ...values, photoId: photo?.id }),
      )}
    >
      <Controller
        control={control}
        name="starCount"
        render={({ field, fieldState }) => (
          <Field label={t('reviews.form.rating')} isLabelHidden error={fieldState.error?.message}>
            <Card>
              <Text variant="subtitle" align="center">
                {field.value
                  ? t(`reviews.form.verdicts.stars${field.value}`)
                  : t('reviews.form.rating')}
              </Text>
              <StarPicker value={field.value} onChange={field.onChange} />
            </Card>
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('reviews.form.body')}
        hint={t('reviews.form.bodyHint')}
        multiline
      />
    </FeedbackFormLayout>
  );
}
