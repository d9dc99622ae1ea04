import { daysInWeek, millisecondsInWeek } from 'date-fns/constants';

import { getMunicipality } from '@/constants/municipalities';
import type {
  FarmAnswerInput,
  FarmOrderDetails,
  FarmOrderLine,
  HandoverOffer,
  Language,
  Order,
  OrderStatusReason,
  TimeWindow,
} from '@/services/api/generated';

import {
  addCalendarDays,
  capitalizeFirstLetter,
  formatDatePattern,
  formatDay,
  formatTimeRange,
  getDayOffset,
  type Instant,
} from './dates';
import { i18n } from './i18n';
import { calculateLineCents } from './quantities';

export type FarmOrder = Order & { farm: FarmOrderDetails };

export type FarmAnswer = Omit<FarmAnswerInput, 'clientId'>;

/** False for the saved summary of a farm order, which holds no lines. */
export function hasFarmDetails(order: Order | undefined): order is FarmOrder {
  return order?.farm !== undefined;
}

/** A handed-over order stays active only while it waits at a relay point. */
export function isAtRelayPoint({ status, isActive }: Order): boolean {
  return status === 'handedOver' && isActive;
}

/** Returns "À la ferme", the name of the relay point, or "Livraison à Cayenne". */
export function formatHandoverTitle({
  mode,
  relayName,
  location,
}: Pick<HandoverOffer, 'mode' | 'relayName' | 'location'>): string {
  if (mode !== 'delivery') return relayName ?? i18n.t(`farm.handoverModes.${mode}`);
  const municipality = getMunicipality(location.municipalityCode).name;
  return i18n.t('farmOrders.handover.delivery', { municipality });
}

/** Fits a narrow row: "Samedi, 08:00 – 12:00" in the next six days, or else the day above the times. */
export function formatHandoverWindow(window: TimeWindow, now: Instant, language: Language): string {
  const dayOffset = getDayOffset(window.start, now);
  const day = formatDay(window.start, now, language);
  if (dayOffset < 1 || dayOffset >= daysInWeek) return `${day}\n${formatTimeRange(window)}`;
  const weekday = capitalizeFirstLetter(formatDatePattern(window.start, 'EEEE', language));
  return `${dayOffset === 1 ? day : weekday}, ${formatTimeRange(window)}`;
}

/** Tells the farmer why the order of the customer `name` ended. */
export function formatReasonForFarmer(reason: OrderStatusReason, name: string): string {
  return i18n.t(`farmOrders.farmer.reasons.${reason}`, {
    name,
    defaultValue: i18n.t(`orders.statusReasons.${reason}`),
  });
}

/** Returns `lines` with the quantities of an `answer` that the server has not stored. */
export function applyAnswer(lines: FarmOrderLine[], answer: FarmAnswer): FarmOrderLine[] {
  const quantities = new Map(
    answer.lines.map((line) => [line.productId, line.quantityThousandths]),
  );
  return lines.map((line) => {
    const acceptedThousandths = quantities.get(line.productId) ?? 0;
    const totalCents = calculateLineCents(acceptedThousandths, line.unitPriceCents);
    return { ...line, acceptedThousandths, totalCents };
  });
}

/** Moves the weekly window of a saved proposal to its next occurrence if it has started. */
export function postponeStartedOffer(offer: HandoverOffer, now: Date): HandoverOffer {
  const elapsedMs = now.getTime() - Date.parse(offer.window.start);
  if (elapsedMs < 0) return offer;
  const dayCount = (Math.floor(elapsedMs / millisecondsInWeek) + 1) * daysInWeek;
  const start = addCalendarDays(offer.window.start, dayCount).toISOString();
  const end = addCalendarDays(offer.window.end, dayCount).toISOString();
  return { ...offer, window: { start, end } };
}
