import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useMembershipMutation } from '@/hooks/use-membership-mutation';
import {
  addFavourite,
  getFavouriteIndex,
  listFavourites,
  removeFavourite,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions, createQueryKeys } from '@/services/api/query-options';
import { useIsSignedIn } from '@/stores/session-store';

const favouriteKeys = createQueryKeys('favourites');

/** Its key is a prefix of the list's, so a change invalidates both. */
const partnerIdsQuery = queryOptions({
  queryKey: favouriteKeys.all,
  queryFn: async () => (await getFavouriteIndex()).data.partnerIds,
});

/** Each card that scrolls into view mounts a heart, which must not cause a request. */
const HEART_STALE_TIME_MS = 60_000;

/** The caller renders again only when this partner's state changes. */
export function useIsFavourite(partnerId: string): boolean {
  const { data: isFavourite = false } = useQuery({
    ...partnerIdsQuery,
    select: (partnerIds) => partnerIds.includes(partnerId),
    enabled: useIsSignedIn(),
    staleTime: HEART_STALE_TIME_MS,
    retryOnMount: false,
  });
  return isFavourite;
}

/** Returns `setFavourite(partnerId, isFavourite)`. */
export function useSetFavourite(onError: (error: Error) => void) {
  return useMembershipMutation<string>({
    queryKey: partnerIdsQuery.queryKey,
    saveChange: ({ member: partnerId, isMember }) =>
      isMember ? addFavourite({ path: { partnerId } }) : removeFavourite({ path: { partnerId } }),
    onError,
  });
}

/** `data` drops an unfollowed partner before the server has answered. */
export function useFavourites() {
  const subscribed = useIsFocused();
  const { data: partnerIds, refetch: refetchIds } = useQuery({ ...partnerIdsQuery, subscribed });
  const listOptions = createPagedQueryOptions(favouriteKeys.list(), (cursor) =>
    listFavourites({ query: { cursor } }),
  );
  const query = useInfiniteQuery({
    ...listOptions,
    select: ({ pages }) =>
      pages.flatMap(({ items }) => items).filter(({ id }) => partnerIds?.includes(id) ?? true),
    subscribed,
  });
  return { ...query, refetch: () => refetchIds().then(() => query.refetch()) };
}

export function invalidateFavouriteOffers(): void {
  void queryClient.invalidateQueries({ queryKey: favouriteKeys.list() });
}
