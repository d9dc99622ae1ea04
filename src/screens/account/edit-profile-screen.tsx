import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/account/form-footer';
import { ProfileFields } from '@/components/account/profile-fields';
import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { ScrollScreen, showToast } from '@/components/design-system';
import { useUpdateProfile } from '@/hooks/account/use-profile';
import { profileSchema } from '@/lib/account-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import { useCurrentUser } from '@/stores/session-store';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { mutate: updateProfile, isPending, isSuccess } = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user?.displayName ?? '',
      municipalityCode: user?.municipalityCode ?? '',
    },
  });
  const { errors, isDirty } = form.formState;
  const submitForm = form.handleSubmit((profile) =>
    updateProfile(profile, {
      onSuccess: () => showToast(t('account.profile.saved')),
      onError: (error) => setFormErrors(form, error),
    }),
  );

  // Leaves only after the render that turns `DiscardChangesSheet` off.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const footer = (
    <FormFooter
      label={t('account.profile.save')}
      error={errors.root?.message}
      isLoading={isPending}
      onSubmit={submitForm}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <ProfileFields control={form.control} />
      <DiscardChangesSheet hasChanges={isDirty && !isPending && !isSuccess} />
    </ScrollScreen>
  );
}
