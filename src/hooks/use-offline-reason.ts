import { useTranslation } from 'react-i18next';

import { useIsOnline } from './use-is-online';

/** The `disabledReason` of an action that needs the server. It is undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('common.requiresConnection');
}
