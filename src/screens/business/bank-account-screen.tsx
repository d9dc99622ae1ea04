import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmIdentitySheet } from '@/components/account/confirm-identity-sheet';
import { FormFooter } from '@/components/account/form-footer';
import { BankAccountFields } from '@/components/business/bank-account-fields';
import { BankAccountRow } from '@/components/business/business-rows';
import { OwnBusinessView } from '@/components/business/own-business-view';
import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { Card, ScrollScreen, SectionHeading, showToast } from '@/components/design-system';
import { useChangeBankAccount } from '@/hooks/business/use-business';
import { bankAccountSchema } from '@/lib/business-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import type { Business, IdentityProof } from '@/services/api/generated';

export function BankAccountScreen() {
  return <OwnBusinessView>{(business) => <BankAccountForm business={business} />}</OwnBusinessView>;
}

function BankAccountForm({ business }: { business: Business }) {
  const { t } = useTranslation();
  const change = useChangeBankAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: { holderName: business.holderName, iban: '' },
  });
  const { errors, isDirty } = form.formState;

  async function saveBankAccount(proof: IdentityProof) {
    const { holderName } = await change.mutateAsync({ ...form.getValues(), proof });
    form.reset({ holderName, iban: '' });
    showToast(t('business.bank.saved'));
  }

  const footer = (
    <FormFooter
      label={t('business.bank.save')}
      error={errors.root?.message}
      onSubmit={form.handleSubmit(() => setIsConfirming(true))}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <SectionHeading title={t('business.bank.current')} />
      <Card>
        <BankAccountRow business={business} />
      </Card>
      <SectionHeading title={t('business.bank.change')} />
      <FormProvider {...form}>
        <BankAccountFields />
      </FormProvider>
      {isConfirming && (
        <ConfirmIdentitySheet
          message={t('business.bank.confirmation')}
          onConfirm={saveBankAccount}
          onError={(error) => setFormErrors(form, error)}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardChangesSheet hasChanges={isDirty && !isConfirming} />
    </ScrollScreen>
  );
}
