import type { ParseKeys } from 'i18next';

import type { IconName } from '@/components/design-system';

/** Keyed by the route that each item opens. */
export const proMenuItems = {
  ShopOffers: { icon: 'basket-outline', title: 'shop.offers.title', hint: 'shop.menu.offers' },
  RecurringBaskets: { icon: 'repeat', title: 'recurring.title', hint: 'recurring.menuHint' },
  Pickups: { icon: 'qr-code-outline', title: 'pickups.title', hint: 'shop.menu.pickups' },
  FarmOrders: {
    icon: 'receipt-outline',
    title: 'farmOrders.list.title',
    hint: 'farmOrders.dashboard.ordersHint',
  },
  HarvestList: { icon: 'clipboard-outline', title: 'harvest.title', hint: 'harvest.hint' },
  Products: {
    icon: 'leaf-outline',
    title: 'farmCatalog.products.title',
    hint: 'farmCatalog.products.menuHint',
  },
  HandoverSettings: {
    icon: 'time-outline',
    title: 'farmCatalog.handover.title',
    hint: 'farmCatalog.handover.menuHint',
  },
  RelayPoints: {
    icon: 'cube-outline',
    title: 'farmCatalog.relayPoints.title',
    hint: 'farmCatalog.relayPoints.menuHint',
  },
  Payouts: { icon: 'wallet-outline', title: 'payouts.title', hint: 'payouts.menuHint' },
  ReceivedReviews: {
    icon: 'star-outline',
    title: 'reviews.received.title',
    hint: 'reviews.received.menu',
  },
  ReceivedDisputes: {
    icon: 'alert-circle-outline',
    title: 'disputes.received.title',
    hint: 'disputes.received.menu',
  },
  BusinessProfile: {
    icon: 'storefront-outline',
    title: 'business.profile.title',
    hint: 'business.profile.summary',
  },
  Closures: { icon: 'calendar-outline', title: 'closures.title', hint: 'closures.menuHint' },
  BankAccount: {
    icon: 'card-outline',
    title: 'business.bank.title',
    hint: 'business.bank.summary',
  },
  WhatsAppLink: { icon: 'logo-whatsapp', title: 'whatsApp.title', hint: 'whatsApp.summary' },
} as const satisfies Record<string, { icon: IconName; title: ParseKeys; hint: ParseKeys }>;

export type ProMenuRoute = keyof typeof proMenuItems;
