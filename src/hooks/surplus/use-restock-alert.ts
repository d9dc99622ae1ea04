import { useQuery } from '@tanstack/react-query';

import { useMembershipMutation } from '@/hooks/use-membership-mutation';
import {
  addRestockAlert,
  getRestockAlertIndex,
  removeRestockAlert,
} from '@/services/api/generated';
import { useIsSignedIn } from '@/stores/session-store';

import { basketKeys } from './use-basket-list';

// An alert ends when stock returns, so the alerts reload with the baskets.
const queryKey = [...basketKeys.all, 'restock-alerts'];

export function useRestockAlert(basketId: string, onError: (error: Error) => void) {
  const { data: basketIds = [] } = useQuery({
    queryKey,
    queryFn: async () => (await getRestockAlertIndex()).data.basketIds,
    enabled: useIsSignedIn(),
  });
  const setMembership = useMembershipMutation<string>({
    queryKey,
    saveChange: ({ member, isMember }) =>
      (isMember ? addRestockAlert : removeRestockAlert)({ path: { basketId: member } }),
    onError,
  });
  return {
    isSubscribed: basketIds.includes(basketId),
    setSubscribed: (isSubscribed: boolean) => setMembership(basketId, isSubscribed),
  };
}
