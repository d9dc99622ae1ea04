import { useQuery } from '@tanstack/react-query';

import { getCapabilities, type Capabilities } from '@/services/api/generated';

const STALE_TIME_MS = 5 * 60_000;

/** The optional features that the server is configured for, or undefined until they are known. */
export function useCapabilities(): Capabilities | undefined {
  return useQuery({
    queryKey: ['capabilities'],
    queryFn: async () => (await getCapabilities()).data,
    staleTime: STALE_TIME_MS,
  }).data;
}
