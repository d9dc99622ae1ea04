import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { ErrorState } from '@/components/design-system';
import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode } from '@/services/api/api-error';
import { checkConnectivity } from '@/services/api/connectivity';
import { getErrorMessage } from '@/services/api/error-messages';

import { NotFoundState } from './not-found-state';

type QueryViewProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, even if stale, or else its offline, error or loading state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;

  if (data !== undefined) return children(data);
  if (!isOnline) {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('shell.offline.noDataTitle')}
        message={t('shell.offline.noDataMessage')}
        onRetry={checkConnectivity}
      />
    );
  }
  if (hasErrorCode(error, 'unauthorized')) return <SignInPrompt />;
  if (hasErrorCode(error, 'not_found')) return <NotFoundState onRetry={refetch} />;
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  return skeleton;
}

/** Whether `QueryView` shows an offline or error state for `query`. */
export function useHasLoadFailed({ data, error }: QueryViewProps<unknown>['query']): boolean {
  const isOnline = useIsOnline();
  return data === undefined && (!isOnline || error !== null);
}
