import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CodeInput, Text } from '@/components/design-system';
import { CODE_LENGTH } from '@/lib/codes';
import { NO_BREAK_SPACE } from '@/lib/numbers';
import { getErrorMessage } from '@/services/api/error-messages';
import type { CodeDelivery } from '@/services/api/generated';
import { isCodeRefusal } from '@/services/api/verification-errors';

import { ResendCodeButton } from './resend-code-button';

type SmsCodeFormProps = {
  delivery: CodeDelivery;
  submitLabel: string;
  /** Waits for the button. Otherwise the last digit submits the code. */
  isDestructive?: boolean;
  isResending?: boolean;
  /** A rejection is shown below the field. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => void;
};

/** Asks for the code of `delivery`, and starts empty again with each new one. */
export function SmsCodeForm({ isResending, onResend, ...props }: SmsCodeFormProps) {
  const { t } = useTranslation();
  const { recipient, resendAt } = props.delivery;
  return (
    <>
      <Text color="secondaryText">
        {t('verification.sentBySms', { phoneNumber: recipient.replaceAll(' ', NO_BREAK_SPACE) })}
      </Text>
      <CodeEntry key={resendAt} {...props} />
      <ResendCodeButton resendAt={resendAt} isLoading={isResending} onPress={onResend} />
    </>
  );
}

function CodeEntry({ submitLabel, isDestructive, onSubmit }: Omit<SmsCodeFormProps, 'onResend'>) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = useMutation({
    mutationFn: (completeCode: string) => onSubmit(completeCode),
    onError: (error) => {
      setErrorMessage(getErrorMessage(error));
      if (isCodeRefusal(error)) setCode('');
    },
  });

  function changeCode(newCode: string) {
    setCode(newCode);
    setErrorMessage(undefined);
  }

  function submitCode() {
    if (code.length === CODE_LENGTH) submission.mutate(code);
    else setErrorMessage(t('verification.incompleteCode'));
  }

  return (
    <>
      <CodeInput
        label={t('verification.code')}
        value={code}
        error={errorMessage}
        autoFocus
        autoComplete="one-time-code"
        onChange={changeCode}
        onComplete={isDestructive ? undefined : submission.mutate}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isLoading={submission.isPending}
        onPress={submitCode}
      />
    </>
  );
}
