import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LegalIdentityRow } from '@/components/business/business-rows';
import { OwnBusinessView } from '@/components/business/own-business-view';
import {
  AlertEmailField,
  LocationFields,
  NameField,
  PresentationFields,
} from '@/components/business/profile-fields';
import { Card, Notice, SectionHeading, showToast, Text } from '@/components/design-system';
import { CatalogFormLayout } from '@/components/farm-catalog/catalog-form-layout';
import { useUpdateBusinessProfile } from '@/hooks/business/use-business';
import {
  businessProfileSchema,
  profileFormFieldNames,
  toProfileValues,
  toRequestBody,
} from '@/lib/business-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import type { Business } from '@/services/api/generated';

export function BusinessProfileScreen() {
  return <OwnBusinessView>{(business) => <ProfileForm business={business} />}</OwnBusinessView>;
}

function ProfileForm({ business }: { business: Business }) {
  const { t } = useTranslation();
  const update = useUpdateBusinessProfile();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    resolver: zodResolver(businessProfileSchema),
    // The form can open on a cached profile, so untouched fields follow the reloaded one.
    values: toProfileValues(business),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const hasMoved = Boolean(dirtyFields.municipalityCode || dirtyFields.address || dirtyFields.pin);

  const submitForm = form.handleSubmit((values) =>
    update.mutate(toRequestBody(values), {
      onSuccess: () => showToast(t('business.profile.saved')),
      onError: (error) => setFormErrors(form, error, profileFormFieldNames),
    }),
  );

  return (
    <FormProvider {...form}>
      <CatalogFormLayout
        saveMutation={update}
        disabledReason={isUploading ? t('photos.uploading') : undefined}
        removal={undefined}
        onSave={submitForm}
      >
        <NameField />
        <PresentationFields onUploadingChange={setIsUploading} />
        <AlertEmailField />
        <SectionHeading title={t('business.profile.location')} />
        <LocationFields />
        {hasMoved && <Notice tone="warning" message={t('business.profile.existingOrders')} />}
        <SectionHeading title={t('business.profile.legalIdentity')} />
        <Card>
          <LegalIdentityRow business={business} />
          <Text variant="caption" color="secondaryText">
            {t('business.profile.legalIdentityNote')}
          </Text>
        </Card>
      </CatalogFormLayout>
    </FormProvider>
  );
}
