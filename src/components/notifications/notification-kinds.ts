import type { IconName } from '@/components/design-system';
import type { NotificationKind, PartnerType } from '@/services/api/generated';

/** A kind with `partnerTypes` has a switch only for those partners. */
type KindOptions = { icon: IconName; partnerTypes?: PartnerType[] };

/** In the order of the switches. */
const optionsByKind: Record<NotificationKind, KindOptions> = {
  farmRequest: { icon: 'mail-unread-outline', partnerTypes: ['farm'] },
  requestReminder: { icon: 'hourglass-outline', partnerTypes: ['farm'] },
  newBasket: { icon: 'basket-outline' },
  restock: { icon: 'refresh-outline' },
  message: { icon: 'chatbubble-ellipses-outline' },
  farmAnswer: { icon: 'leaf-outline' },
  relayDropOff: { icon: 'location-outline' },
  payment: { icon: 'card-outline' },
  cancellation: { icon: 'close-circle-outline' },
  refund: { icon: 'arrow-undo-outline' },
  dispute: { icon: 'alert-circle-outline' },
  review: { icon: 'star-outline' },
  moderation: { icon: 'flag-outline', partnerTypes: [] },
  payout: { icon: 'wallet-outline', partnerTypes: ['shop', 'farm'] },
  partnerAccount: { icon: 'storefront-outline', partnerTypes: ['shop', 'farm'] },
};

export function getKindIcon(kind: NotificationKind): IconName {
  // A newer server can send a kind that this version of the app lacks.
  return kind in optionsByKind ? optionsByKind[kind].icon : 'notifications-outline';
}

export function listSwitchableKinds(partnerType: PartnerType | undefined): NotificationKind[] {
  return (Object.keys(optionsByKind) as NotificationKind[]).filter(
    (kind) => optionsByKind[kind].partnerTypes?.some((type) => type === partnerType) ?? true,
  );
}
