import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { Button, Notice, ScrollScreen, Text } from '@/components/design-system';
import { applicationSteps, useApplicationForm } from '@/hooks/business/use-application-form';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { createApplicationValues } from '@/lib/business-schemas';
import type { Business, User } from '@/services/api/generated';

import { BankAccountFields } from './bank-account-fields';
import { IdentityFields } from './identity-fields';
import { LocationFields, PresentationFields } from './profile-fields';
import { ProgressSteps } from './progress-steps';
import { RejectionNotice } from './rejection-notice';

type ApplicationFormProps = { user: User; business: Business | null };

export function ApplicationForm({ user, business }: ApplicationFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const [isUploading, setIsUploading] = useState(false);
  const { form, step, previousStep, nextStep, submission, openStep, submitStep } =
    useApplicationForm(createApplicationValues(user, business));
  const iban = useWatch({ control: form.control, name: 'iban' });
  const isSubmitted = business !== null && business.status !== 'rejected';
  const { errors } = form.formState;
  // These fields take no focus, so their own error can lie outside the visible area.
  const footerError =
    errors.root ??
    { business: errors.type, location: errors.pin ?? errors.photo, bank: undefined }[step];

  usePreventRemove(!!previousStep && !isSubmitted, () => previousStep && openStep(previousStep));
  useEffect(() => {
    if (isSubmitted) navigation.dispatch(StackActions.popTo('PartnerStatus'));
  }, [isSubmitted, navigation]);

  function getDisabledReason() {
    if (step === 'location' && isUploading) return t('photos.uploading');
    return nextStep ? undefined : offlineReason;
  }

  const footer = (
    <>
      {!!footerError?.message && <Notice tone="danger" message={footerError.message} />}
      <Button
        label={t(nextStep ? 'business.application.continue' : 'business.application.submit')}
        isLoading={submission.isPending}
        disabledReason={getDisabledReason()}
        onPress={submitStep}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen key={step} footer={footer}>
        <ProgressSteps
          labels={applicationSteps.map((name) => t(`business.application.steps.${name}.label`))}
          currentIndex={applicationSteps.indexOf(step)}
        />
        <Text role="heading" variant="subtitle">
          {t(`business.application.steps.${step}.title`)}
        </Text>
        <RejectionNotice reason={business?.rejectionReason} />
        {step === 'business' && <IdentityFields />}
        {step === 'location' && <LocationFields />}
        {step === 'location' && <PresentationFields onUploadingChange={setIsUploading} />}
        {step === 'bank' && <BankAccountFields />}
        <Text variant="caption" color="secondaryText">
          {t('business.application.draftNote')}
        </Text>
      </ScrollScreen>
      <DiscardChangesSheet hasChanges={iban !== '' && !previousStep && !isSubmitted} />
    </FormProvider>
  );
}
