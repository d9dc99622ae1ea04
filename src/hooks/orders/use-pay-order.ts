import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/services/api/api-error';
import { payOrder, type Order, type PaymentResult } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { getAppServices } from '@/services/app-services';
import type { CardDetails } from '@/services/device/card-tokenizer';

import { applyOrderUpdate, invalidateOrders, orderKeys } from './order-cache';

async function chargeCard(order: Order, card: CardDetails): Promise<PaymentResult> {
  const { cardTokenizer } = getAppServices();
  if (!cardTokenizer) throw new Error(`pay order ${order.id}: no cardTokenizer was provided`);

  const paymentToken = await cardTokenizer.createToken(card);
  const body = { orderId: order.id, paymentToken, expectedTotalCents: order.quote.totalCents };
  return (await payOrder({ body })).data;
}

function applyPaymentError(order: Order, error: Error): void {
  if (!(error instanceof ApiError)) return;

  const orderKey = orderKeys.detail(order.id);
  if (error.body?.quote) queryClient.setQueryData(orderKey, { ...order, quote: error.body.quote });
  if (error.code === 'payment_pending') {
    queryClient.setQueryData(orderKey, { ...order, isPaymentPending: true });
  }
  // A request that got no response can still have charged the card.
  invalidateOrders();
}

/** Pays the total that `order` shows. A declined card is a result, not an error. */
export function usePayOrder(order: Order) {
  return useMutation({
    mutationFn: (card: CardDetails) => chargeCard(order, card),
    onSuccess: (result) => applyOrderUpdate(result.order),
    onError: (error) => applyPaymentError(order, error),
  });
}
