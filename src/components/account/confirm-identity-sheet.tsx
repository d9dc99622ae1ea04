import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Text } from '@/components/design-system';
import { useRequestIdentityCode } from '@/hooks/account/use-credentials';
import { useCapabilities } from '@/hooks/use-capabilities';
import { getErrorMessage } from '@/services/api/error-messages';
import type { CodeDelivery, IdentityProof } from '@/services/api/generated';
import { isProofRefusal } from '@/services/api/verification-errors';
import { useCurrentUser } from '@/stores/session-store';

import { PasswordProofForm } from './password-proof-form';
import { SmsCodeForm } from './sms-code-form';

type ConfirmIdentitySheetProps = {
  /** Says what is being confirmed. */
  message: string;
  confirmLabel?: string;
  isDestructive?: boolean;
  /** Sends the sensitive request. The sheet closes once it resolves. */
  onConfirm: (proof: IdentityProof) => Promise<unknown>;
  /** If set, a failure unrelated to the proof closes the sheet and goes here, for the form behind. */
  onError?: (error: unknown) => void;
  onClose: () => void;
};

/** Asks for the password or a code by SMS before a sensitive change. Mount it to open it. */
export function ConfirmIdentitySheet(props: ConfirmIdentitySheetProps) {
  const { message, confirmLabel, isDestructive, onConfirm, onError, onClose } = props;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isSmsAvailable = useCapabilities()?.phoneSignInAvailable;
  const codeRequest = useRequestIdentityCode();
  const [delivery, setDelivery] = useState<CodeDelivery>();
  const hasPassword = Boolean(user?.email);
  const isCodeOffered = !hasPassword || Boolean(user?.phoneNumber && isSmsAvailable);
  const formProps = { submitLabel: confirmLabel ?? t('verification.confirm'), isDestructive };
  const requestCode = () =>
    codeRequest.mutate(undefined, { onSuccess: (sent) => setDelivery(sent) });

  async function submitProof(proof: IdentityProof) {
    try {
      await onConfirm(proof);
    } catch (error) {
      if (!onError || isProofRefusal(error)) throw error;
      onError(error);
    }
    onClose();
  }

  return (
    <Sheet isOpen title={t('verification.identity.title')} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      {!delivery && hasPassword && (
        <PasswordProofForm {...formProps} onSubmit={(password) => submitProof({ password })} />
      )}
      {!delivery && isCodeOffered && (
        <Button
          variant={hasPassword ? 'text' : 'primary'}
          label={t('verification.identity.sendCode')}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      )}
      {delivery && (
        <SmsCodeForm
          {...formProps}
          delivery={delivery}
          isResending={codeRequest.isPending}
          onSubmit={(code) => submitProof({ code })}
          onResend={requestCode}
        />
      )}
      {codeRequest.error && <Notice tone="danger" message={getErrorMessage(codeRequest.error)} />}
    </Sheet>
  );
}
