import { useTranslation } from 'react-i18next';

import { useCapabilities } from '@/hooks/use-capabilities';
import { useIsOnline } from '@/hooks/use-is-online';
import { getAppServices } from '@/services/app-services';

/** Why nothing can be reserved or paid now, or undefined if it can. */
export function usePaymentDisabledReason(): string | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const capabilities = useCapabilities();

  if (!getAppServices().cardTokenizer || capabilities?.paymentsAvailable === false) {
    return t('errors.codes.payments_unavailable');
  }
  return isOnline ? undefined : t('common.requiresConnection');
}
