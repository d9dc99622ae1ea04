import type { Order } from '@/services/api/generated';

import { formatPickupAddress } from './addresses';
import { formatPickupCode } from './codes';
import { formatAbsoluteDay, formatPlainTimeRange } from './dates';
import { getLanguage, i18n } from './i18n';
import { formatOrderTitle } from './orders';

/** Returns what another person needs to collect `order`, or undefined if it has no code. */
export function formatPickupMessage(order: Order): string | undefined {
  const { handover, location, partnerName, pickupCode, window } = order;
  if (!pickupCode || !location || !window) return undefined;

  return i18n.t('sharing.pickupMessage', {
    title: formatOrderTitle(order),
    partnerName,
    code: formatPickupCode(pickupCode),
    day: formatAbsoluteDay(window.start, getLanguage()),
    times: formatPlainTimeRange(window),
    address: formatPickupAddress(location, handover),
  });
}
