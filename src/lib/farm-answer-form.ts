import { z } from 'zod';

import type { FarmOrderLine, HandoverOffer, TimeWindow } from '@/services/api/generated';

import { addCalendarDays, formatIsoDate, formatTime, parseLocalDateTime } from './dates';
import { applyAnswer, type FarmAnswer } from './farm-orders';
import { getLanguage, i18n } from './i18n';
import { formatQuantityInput, parseQuantity } from './quantities';

const MIDNIGHT = '00:00';

const valuesSchema = z.object({
  /** The typed quantity of each line of the order. */
  quantities: z.array(z.string()),
  offers: z.array(
    z.object({
      optionId: z.string(),
      isOffered: z.boolean(),
      date: z.string(),
      startTime: z.string(),
      endTime: z.string(),
    }),
  ),
});

export type AnswerValues = z.infer<typeof valuesSchema>;
type OfferValues = AnswerValues['offers'][number];

/** Starts from the request and its proposal, or from a `rejectedAnswer` that needs a correction. */
export function createAnswerValues(
  requestedLines: FarmOrderLine[],
  proposedOffers: HandoverOffer[],
  rejectedAnswer?: FarmAnswer,
): AnswerValues {
  const lines = rejectedAnswer ? applyAnswer(requestedLines, rejectedAnswer) : requestedLines;
  const offers = rejectedAnswer?.offers ?? proposedOffers;
  return {
    quantities: lines.map((line) =>
      formatQuantityInput(line.acceptedThousandths ?? line.requestedThousandths, getLanguage()),
    ),
    offers: proposedOffers.map((proposedOffer) => {
      const offer = offers.find(({ optionId }) => optionId === proposedOffer.optionId);
      const { optionId, window } = offer ?? proposedOffer;
      return {
        optionId,
        isOffered: offer !== undefined,
        date: formatIsoDate(window.start),
        startTime: formatTime(window.start),
        endTime: formatTime(window.end),
      };
    }),
  };
}

export function getOfferWindow({ date, startTime, endTime }: OfferValues): TimeWindow {
  const end = addCalendarDays(parseLocalDateTime(date, endTime), endTime === MIDNIGHT ? 1 : 0);
  return { start: parseLocalDateTime(date, startTime).toISOString(), end: end.toISOString() };
}

/** `thousandths` is null where the typed text is not a quantity. */
function parseLines(lines: FarmOrderLine[], quantities: string[]) {
  return lines.map((line, index) => ({
    ...line,
    thousandths: parseQuantity(quantities[index] ?? '', line.unit),
  }));
}

type ParsedLine = ReturnType<typeof parseLines>[number];

export function getAnswerKind(lines: FarmOrderLine[], quantities: string[]) {
  const parsedLines = parseLines(lines, quantities);
  if (parsedLines.every((line) => line.thousandths === 0)) return 'declined';
  const isUnchanged = parsedLines.every((line) => line.thousandths === line.requestedThousandths);
  return isUnchanged ? 'accepted' : 'partial';
}

function findQuantityError({ thousandths, requestedThousandths, unit }: ParsedLine) {
  if (thousandths === null) {
    return i18n.t(`farmOrders.answer.errors.${unit === 'kg' ? 'weight' : 'count'}`);
  }
  if (thousandths > requestedThousandths) return i18n.t('farmOrders.answer.errors.aboveRequest');
  return undefined;
}

function findWindowError(offer: OfferValues, lines: ParsedLine[], now: Date) {
  const window = getOfferWindow(offer);
  const start = new Date(window.start);
  const isBeforeHarvest = lines.some(
    (line) => line.thousandths && line.availableFrom && start < new Date(line.availableFrom),
  );
  if (start <= now) return { field: 'startTime', reason: 'in_past' } as const;
  if (isBeforeHarvest) return { field: 'date', reason: 'before_availability' } as const;
  if (new Date(window.end) <= start) return { field: 'endTime', reason: 'before_start' } as const;
  return undefined;
}

export function createAnswerSchema(lines: FarmOrderLine[], now: Date) {
  return valuesSchema.superRefine(({ quantities, offers }, context) => {
    const parsedLines = parseLines(lines, quantities);
    parsedLines.forEach((line, index) => {
      const message = findQuantityError(line);
      if (message) context.addIssue({ code: 'custom', path: ['quantities', index], message });
    });
    if (getAnswerKind(lines, quantities) === 'declined') return;
    offers.forEach((offer, index) => {
      const error = offer.isOffered && findWindowError(offer, parsedLines, now);
      if (!error) return;
      const message = i18n.t(`errors.fields.${error.reason}`);
      context.addIssue({ code: 'custom', path: ['offers', index, error.field], message });
    });
  });
}

/** `values` must satisfy the schema of `createAnswerSchema`. */
export function toAnswerInput(lines: FarmOrderLine[], values: AnswerValues): FarmAnswer {
  return {
    lines: parseLines(lines, values.quantities).map(({ productId, thousandths }) => ({
      productId,
      quantityThousandths: thousandths ?? 0,
    })),
    offers: values.offers
      .filter((offer) => offer.isOffered)
      .map((offer) => ({ optionId: offer.optionId, window: getOfferWindow(offer) })),
  };
}

/** Maps the server's field names, which count the offered options only, to the form's. */
export function getAnswerFieldNames({ offers }: AnswerValues) {
  return Object.fromEntries(
    offers
      .filter((offer) => offer.isOffered)
      .map((offer, index) => [
        `offers.${index}.window.start`,
        `offers.${offers.indexOf(offer)}.date` as const,
      ]),
  );
}
