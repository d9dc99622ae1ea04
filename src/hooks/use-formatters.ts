import { useTranslation } from 'react-i18next';

import * as dates from '@/lib/dates';
import { formatDistance } from '@/lib/distance';
import { formatDuration } from '@/lib/durations';
import { formatHandoverWindow } from '@/lib/farm-orders';
import { formatPrice } from '@/lib/money';
import { formatPayoutDay, formatPayoutPeriod } from '@/lib/payouts';
import * as quantities from '@/lib/quantities';
import type { Language, Payout, ProductUnit, TimeWindow } from '@/services/api/generated';
import { getServerTime } from '@/services/api/server-clock';

function createFormatters(language: Language) {
  return {
    language,
    formatPrice: (cents: number) => formatPrice(cents, language),
    formatUnit: (unit: ProductUnit) => quantities.formatUnit(unit, language),
    formatUnitPrice: (cents: number, unit: ProductUnit) =>
      quantities.formatUnitPrice(cents, unit, language),
    formatQuantity: (thousandths: number, unit: ProductUnit) =>
      quantities.formatQuantity(thousandths, unit, language),
    formatQuantityInput: (thousandths: number) =>
      quantities.formatQuantityInput(thousandths, language),
    formatDistance: (distanceKm: number) => formatDistance(distanceKm, language),
    formatDuration: (durationMs: number) => formatDuration(durationMs, language),
    formatTime: dates.formatTime,
    formatTimeRange: dates.formatTimeRange,
    formatDatePattern: (instant: dates.Instant, pattern: string) =>
      dates.formatDatePattern(instant, pattern, language),
    formatDate: (instant: dates.Instant) => dates.formatDate(instant, getServerTime(), language),
    formatDay: (instant: dates.Instant) => dates.formatDay(instant, getServerTime(), language),
    formatInlineDay: (instant: dates.Instant) =>
      dates.formatInlineDay(instant, getServerTime(), language),
    formatDateTime: (instant: dates.Instant) =>
      dates.formatDateTime(instant, getServerTime(), language),
    formatHandoverWindow: (window: TimeWindow) =>
      formatHandoverWindow(window, getServerTime(), language),
    formatTimeWindow: (window: TimeWindow) =>
      dates.formatTimeWindow(window, getServerTime(), language),
    formatPayoutDay: (instant: dates.Instant) =>
      formatPayoutDay(instant, getServerTime(), language),
    formatPayoutPeriod: (payout: Payout) => formatPayoutPeriod(payout, getServerTime(), language),
  };
}

const formatters = { fr: createFormatters('fr'), en: createFormatters('en') };

/** Returns the formatters of `lib/`, bound to the current language and to the server's clock. */
export function useFormatters() {
  const { i18n } = useTranslation();
  return i18n.language === 'en' ? formatters.en : formatters.fr;
}
