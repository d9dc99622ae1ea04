import { formatAddress } from './addresses';
import { formatAbsoluteDay, formatPlainTimeRange, parseLocalDateTime } from './dates';
import {
  sumProducts,
  type HarvestDay,
  type PackingList,
  type ProductTotal,
  type ScheduledOrder,
} from './harvest-list';
import { getLanguage, i18n } from './i18n';
import { formatQuantity } from './quantities';

export function formatPackingTitle({ mode, relayPoint }: PackingList): string {
  return relayPoint?.name ?? i18n.t(`farm.handoverModes.${mode}`);
}

/** Returns the address, landmark and phone number of a delivery, one on each line. */
export function formatDeliveryDetails({ handover, location }: ScheduledOrder): string | undefined {
  if (handover.mode !== 'delivery') return undefined;
  return joinLines([formatAddress(location), handover.landmark, handover.phoneNumber]);
}

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatProductLine({ name, quantityThousandths, unit }: ProductTotal): string {
  const quantity = formatQuantity(quantityThousandths, unit, getLanguage());
  return i18n.t('harvest.text.product', { name, quantity });
}

function formatOrder(order: ScheduledOrder): string {
  return joinLines([
    `${order.customerName}, ${formatPlainTimeRange(order.window)}`,
    formatDeliveryDetails(order),
    ...sumProducts([order]).map(formatProductLine),
  ]);
}

function formatPackingList(list: PackingList): string {
  return joinLines([
    formatPackingTitle(list).toUpperCase(),
    list.relayPoint && formatAddress(list.relayPoint.location),
    list.orders.map(formatOrder).join('\n\n'),
  ]);
}

/** Returns one day's totals and packing lists as plain text, for a messaging app. */
export function formatHarvestText({ isoDate, products, packingLists }: HarvestDay): string {
  const day = formatAbsoluteDay(parseLocalDateTime(isoDate), getLanguage());
  const totals = [i18n.t('harvest.text.title', { day }), ...products.map(formatProductLine)];
  return [joinLines(totals), ...packingLists.map(formatPackingList)].join('\n\n');
}
