import { useMutation } from '@tanstack/react-query';

import { applyOrderUpdate, invalidateOrders } from '@/hooks/orders/order-cache';
import {
  cancelFarmOrder,
  chooseHandover,
  requestFarmOrder,
  type FarmRequestInput,
  type HandoverChoiceInput,
  type Order,
} from '@/services/api/generated';
import { clearRequestDraft } from '@/stores/request-draft-store';

function useOrderMutation<Input>(sendRequest: (input: Input) => Promise<{ data: Order }>) {
  return useMutation({
    mutationFn: async (input: Input) => (await sendRequest(input)).data,
    onSuccess: applyOrderUpdate,
    // A refusal means that the order has changed, and a request without a response can have applied.
    onError: invalidateOrders,
  });
}

export function useRequestFarmOrder() {
  return useOrderMutation(async (body: FarmRequestInput) => {
    const response = await requestFarmOrder({ body });
    clearRequestDraft(body.farmId);
    return response;
  });
}

export function useChooseHandover(orderId: string) {
  return useOrderMutation((body: HandoverChoiceInput) =>
    chooseHandover({ path: { orderId }, body }),
  );
}

export function useCancelFarmOrder(orderId: string) {
  return useOrderMutation((reason: string) =>
    cancelFarmOrder({ path: { orderId }, body: { reason } }),
  );
}
