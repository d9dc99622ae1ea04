import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { getAppServices } from '@/services/app-services';

import { ApiError } from './api-error';

function reportUnexpectedError(error: Error): void {
  if (!(error instanceof ApiError)) getAppServices().crashReporter?.reportError(error);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportUnexpectedError }),
  mutationCache: new MutationCache({ onError: reportUnexpectedError }),
  defaultOptions: {
    // Data stays available for offline use, and a failure offers a manual retry at once.
    queries: { gcTime: Infinity, retry: false },
    // An offline mutation fails. By default it would wait, then run without the user knowing.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Invalidation alone would keep a first fetch that is in flight, whose response can be outdated. */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
