import { invalidateProfile } from '@/hooks/account/use-profile';
import { applyNewMessage, applyReadReceipt, invalidateChat } from '@/hooks/chat/chat-events';
import { invalidateFavouriteOffers } from '@/hooks/favourites/use-favourites';
import { invalidateNotifications } from '@/hooks/notifications/use-notifications';
import { invalidateOrders } from '@/hooks/orders/order-cache';
import { invalidatePayouts } from '@/hooks/payouts/use-payouts';
import { invalidateReviews } from '@/hooks/reviews/use-reviews';
import { invalidateBaskets } from '@/hooks/surplus/use-basket';
import { checkConnectivity } from '@/services/api/connectivity';
import type { Notification, OrderUpdate } from '@/services/api/generated';
import { realtimeClient } from '@/services/realtime/realtime-client';
import { expireSession } from '@/stores/session-store';

function handleOrderUpdate({ area }: OrderUpdate): void {
  invalidateOrders();
  if (area === 'surplus') void invalidateBaskets();
}

function handleNotification({ kind }: Notification): void {
  invalidateNotifications();
  if (kind === 'payout') void invalidatePayouts();
  if (kind === 'review' || kind === 'moderation') invalidateReviews();
  if (kind !== 'newBasket') return;
  invalidateBaskets();
  invalidateFavouriteOffers();
}

/** Connects each event to its effect. Whatever an event updates is also fetched again on `ready`. */
export function subscribeToEvents(): (() => void)[] {
  return [
    realtimeClient.subscribe('message.new', applyNewMessage),
    realtimeClient.subscribe('read', applyReadReceipt),
    realtimeClient.subscribe('message.removed', invalidateChat),
    realtimeClient.subscribe('ready', invalidateChat),

    realtimeClient.subscribe('order.updated', handleOrderUpdate),
    realtimeClient.subscribe('ready', invalidateOrders),
    realtimeClient.subscribe('recurringBasket.published', invalidateOrders),
    realtimeClient.subscribe('basket.restocked', invalidateBaskets),
    realtimeClient.subscribe('basket.restocked', invalidateFavouriteOffers),

    realtimeClient.subscribe('notification.new', handleNotification),
    realtimeClient.subscribe('read', invalidateNotifications),
    realtimeClient.subscribe('message.removed', invalidateNotifications),
    realtimeClient.subscribe('ready', invalidateNotifications),
    realtimeClient.subscribe('ready', invalidatePayouts),

    realtimeClient.subscribe('user.updated', invalidateProfile),
    realtimeClient.subscribe('ready', invalidateProfile),

    realtimeClient.subscribe('closed', checkConnectivity),
    realtimeClient.subscribe('unauthorized', expireSession),
  ];
}
