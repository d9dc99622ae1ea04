import { useTranslation } from 'react-i18next';

import { useCapabilities } from '@/hooks/use-capabilities';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getAppServices } from '@/services/app-services';

/** Why nothing can be reserved or paid now, or undefined if it can. */
export function usePaymentDisabledReason(): string | undefined {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const capabilities = useCapabilities();

  if (!getAppServices().cardTokenizer || capabilities?.paymentsAvailable === false) {
    return t('errors.codes.payments_unavailable');
  }
  return offlineReason;
}
