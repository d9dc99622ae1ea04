import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/design-system';
import { getErrorMessage } from '@/services/api/error-messages';
import type { CodeDelivery } from '@/services/api/generated';

/** Tracks the latest code sent to the recipient of `firstDelivery`, and reports each resend. */
export function useCodeResend(
  firstDelivery: CodeDelivery,
  codeRequest: UseMutationResult<CodeDelivery, Error, string>,
) {
  const { t } = useTranslation();
  const [delivery, setDelivery] = useState(firstDelivery);

  function onResend() {
    codeRequest.mutate(delivery.recipient, {
      onSuccess: (newDelivery) => {
        setDelivery(newDelivery);
        showToast(t('verification.resent'));
      },
      onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
    });
  }

  return { delivery, isResending: codeRequest.isPending, onResend };
}
