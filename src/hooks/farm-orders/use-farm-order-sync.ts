import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createMessagesQuery } from '@/hooks/chat/message-cache';
import { createConversationQuery } from '@/hooks/chat/use-conversations';
import { useRemainingPages } from '@/hooks/use-remaining-pages';
import type { FarmOrderStage, Order } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { useCurrentUser, useIsSignedIn } from '@/stores/session-store';

import {
  createFarmOrdersQuery,
  farmDashboardQuery,
  handoverProposalsQuery,
} from './use-farm-order-queries';

const MAX_CONVERSATION_COUNT = 10;

/** Keeps a farmer's orders in the saved cache, whichever screen is open, for use offline. */
export function useFarmOrderSync(): void {
  const partner = useCurrentUser()?.partner;
  const isFarmer = partner?.type === 'farm' && ['approved', 'suspended'].includes(partner.status);
  const enabled = useIsSignedIn() && isFarmer;

  useQuery({ ...farmDashboardQuery, enabled });
  const requests = useAllOrders('toAnswer', enabled);
  useAllOrders('awaitingPayment', enabled);
  useAllOrders('toHandOver', enabled);
  useRemainingPages(useInfiniteQuery({ ...handoverProposalsQuery, enabled }));
  useConversationSync(requests ?? [], enabled);

  // A subscription would fetch every scrolled page of the history again after each event.
  useEffect(() => {
    if (!enabled) return;
    void queryClient.prefetchInfiniteQuery({ ...createFarmOrdersQuery('completed'), pages: 1 });
  }, [enabled]);
}

function useAllOrders(stage: FarmOrderStage, enabled: boolean): Order[] | undefined {
  const query = useInfiniteQuery({ ...createFarmOrdersQuery(stage), enabled });
  useRemainingPages(query);
  return query.data;
}

/** A customer's messages can change the answer to a request. Each conversation costs two calls. */
function useConversationSync(requests: Order[], enabled: boolean): void {
  const allIds = new Set(requests.flatMap(({ farm }) => farm?.conversationId ?? []));
  const ids = [...allIds].slice(0, MAX_CONVERSATION_COUNT);
  // The socket updates these queries, and invalidates them when it reconnects.
  const options = { staleTime: Infinity, enabled };
  useQueries({ queries: ids.map((id) => ({ ...createConversationQuery(id), ...options })) });
  useQueries({ queries: ids.map((id) => ({ ...createMessagesQuery(id), ...options })) });
}
