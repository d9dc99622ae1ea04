import { daysInWeek } from 'date-fns/constants';

import { getMunicipality } from '@/constants/municipalities';
import type {
  FarmOrderDetails,
  HandoverOffer,
  Language,
  Order,
  TimeWindow,
} from '@/services/api/generated';

import {
  capitalizeFirstLetter,
  formatDatePattern,
  formatDay,
  formatTimeRange,
  getDayOffset,
  type Instant,
} from './dates';
import { i18n } from './i18n';

export type FarmOrder = Order & { farm: FarmOrderDetails };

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

/** Returns "8 rue Lalouette, Cayenne". */
export function formatAddress({ address, municipalityCode }: HandoverOffer['location']): string {
  return `${address}, ${getMunicipality(municipalityCode).name}`;
}

/** Fits a narrow row: "Samedi, 08:00 – 12:00" in the next six days, or else the day above the times. */
export function formatHandoverWindow(window: TimeWindow, now: Instant, language: Language): string {
  const dayOffset = getDayOffset(window.start, now);
  const day = formatDay(window.start, now, language);
  if (dayOffset < 1 || dayOffset >= daysInWeek) return `${day}\n${formatTimeRange(window)}`;
  const weekday = capitalizeFirstLetter(formatDatePattern(window.start, 'EEEE', language));
  return `${dayOffset === 1 ? day : weekday}, ${formatTimeRange(window)}`;
}
