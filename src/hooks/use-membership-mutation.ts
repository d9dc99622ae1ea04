import { useMutation, type QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/services/api/query-client';
import { getSessionToken } from '@/stores/session-store';

type MembershipChange<Member> = { member: Member; isMember: boolean };

type MembershipOptions<Member> = {
  /** The query whose data is the array of members. */
  queryKey: QueryKey;
  saveChange: (change: MembershipChange<Member>) => Promise<unknown>;
  onError: (error: Error) => void;
};

/** Adds or removes a member in the cache at once, saves changes in order, and undoes one that fails. */
export function useMembershipMutation<Member>(options: MembershipOptions<Member>) {
  const { queryKey, saveChange, onError } = options;

  function applyChange({ member, isMember }: MembershipChange<Member>) {
    queryClient.setQueryData<Member[]>(queryKey, (members = []) => {
      const otherMembers = members.filter((other) => other !== member);
      return isMember ? [...otherMembers, member] : otherMembers;
    });
  }

  const { mutate } = useMutation({
    mutationKey: queryKey,
    mutationFn: saveChange,
    scope: { id: queryKey.join() },
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      applyChange(change);
      return { token: getSessionToken() };
    },
    onError: (error, { member, isMember }, session) => {
      // After a sign-out, the cache belongs to someone else.
      if (session?.token !== getSessionToken()) return;
      applyChange({ member, isMember: !isMember });
      onError(error);
    },
    onSettled: () => {
      // A response would overwrite the changes that are still queued.
      const isLastChange = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey });
    },
  });
  return (member: Member, isMember: boolean) => mutate({ member, isMember });
}
