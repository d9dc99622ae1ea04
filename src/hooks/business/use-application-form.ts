import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  applicationSchema,
  profileFormFieldNames,
  toRequestBody,
  type ApplicationValues,
} from '@/lib/business-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import { saveApplicationDraft, useApplicationDraftStore } from '@/stores/application-draft-store';

import { useSubmitApplication } from './use-business';

export const applicationSteps = ['business', 'location', 'bank'] as const;

type ApplicationStep = (typeof applicationSteps)[number];

const fieldNamesByStep: Record<ApplicationStep, (keyof ApplicationValues)[]> = {
  business: ['type', 'name', 'legalName', 'siret', 'alertEmail'],
  location: ['municipalityCode', 'address', 'pin', 'photo', 'description'],
  bank: ['holderName', 'iban'],
};

/** One form across the steps. It saves a draft on every change. */
export function useApplicationForm(initialValues: ApplicationValues) {
  const submission = useSubmitApplication();
  const [step, setStep] = useState<ApplicationStep>('business');
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: { ...initialValues, ...useApplicationDraftStore.getState().draft },
  });
  const previousStep = applicationSteps[applicationSteps.indexOf(step) - 1];
  const nextStep = applicationSteps[applicationSteps.indexOf(step) + 1];

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveApplicationDraft(values),
      }),
    [form],
  );

  const hasInvalidField = (candidate: ApplicationStep) =>
    fieldNamesByStep[candidate].some((name) => form.getFieldState(name).invalid);
  const showFirstInvalidStep = () => setStep(applicationSteps.find(hasInvalidField) ?? step);

  // The reset keeps a step free of errors until it is submitted.
  function openStep(target: ApplicationStep) {
    form.reset(form.getValues());
    setStep(target);
  }

  async function submitStep() {
    await form.handleSubmit((values) => {
      if (!nextStep) submission.mutate(toRequestBody(values), { onError: showServerError });
    })();
    if (nextStep && !hasInvalidField(step)) openStep(nextStep);
    else showFirstInvalidStep();
  }

  function showServerError(error: Error) {
    setFormErrors(form, error, profileFormFieldNames);
    showFirstInvalidStep();
  }

  return { form, step, previousStep, nextStep, submission, openStep, submitStep };
}
