import type { FarmOrderLine, HandoverMode, Order } from '@/services/api/generated';

import { formatIsoDate } from './dates';
import type { FarmOrder } from './farm-orders';
import { groupValues } from './lists';

/** A paid order that is still to be handed over. */
export type ScheduledOrder = FarmOrder & Required<Pick<Order, 'handover' | 'location' | 'window'>>;

export type ProductTotal = Pick<FarmOrderLine, 'name' | 'unit' | 'photo'> & {
  key: string;
  quantityThousandths: number;
  orderCount: number;
};

/** The orders for farm pickup, for one relay point, or for delivery. */
export type PackingList = {
  key: string;
  mode: HandoverMode;
  relayPoint?: { name: string; location: ScheduledOrder['location'] };
  orders: ScheduledOrder[];
};

export type HarvestDay = {
  isoDate: string;
  orderCount: number;
  products: ProductTotal[];
  packingLists: PackingList[];
};

function isScheduled(order: Order): order is ScheduledOrder {
  return order.area === 'farm' && order.status === 'paid';
}

/** A product whose unit changed between two orders has one total for each unit. */
export function sumProducts(orders: ScheduledOrder[]): ProductTotal[] {
  const lines = orders.flatMap(({ farm }) => farm.lines).filter((line) => line.acceptedThousandths);
  return groupValues(lines, ({ productId, unit }) => `${productId}/${unit}`)
    .map(([key, group]) => ({
      key,
      name: group[0].name,
      unit: group[0].unit,
      photo: group[0].photo,
      quantityThousandths: group.reduce((sum, line) => sum + (line.acceptedThousandths ?? 0), 0),
      orderCount: group.length,
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'fr'));
}

/** The option's ID is no key, because it changes when a farmer removes and adds the option. */
function getPackingKey({ handover: { mode, relayName }, location }: ScheduledOrder): string {
  return mode === 'relay' ? `${relayName}/${location.address}` : mode;
}

function buildPackingLists(orders: ScheduledOrder[]): PackingList[] {
  return groupValues(orders, getPackingKey).map(([key, group]) => {
    const { handover, location } = group[0];
    const relayPoint = handover.relayName ? { name: handover.relayName, location } : undefined;
    return { key, mode: handover.mode, relayPoint, orders: group };
  });
}

/** Groups the paid `orders` by their day in Cayenne. They must be sorted by their window. */
export function buildHarvestDays(orders: Order[]): HarvestDay[] {
  return groupValues(orders.filter(isScheduled), ({ window }) => formatIsoDate(window.start)).map(
    ([isoDate, group]) => ({
      isoDate,
      orderCount: group.length,
      products: sumProducts(group),
      packingLists: buildPackingLists(group),
    }),
  );
}
