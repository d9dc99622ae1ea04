import type { Product, ProductUnit } from '@/services/api/generated';

import { calculateLineCents } from './quantities';

export const MAX_REQUEST_LINE_COUNT = 50;
export const MAX_LINE_THOUSANDTHS = 1_000_000;

/** `name` and `unit` are the product's at the time when the customer chose it. */
export type DraftLine = {
  productId: string;
  name: string;
  unit: ProductUnit;
  quantityThousandths: number;
};

export type RequestLine = { product: Product; quantityThousandths: number };

/**
 * Splits a draft into the lines that can be requested and the dropped ones. A line whose product
 * has another unit by now is dropped too, because its quantity would change meaning.
 */
export function resolveDraftLines(draftLines: DraftLine[], products: Product[]) {
  const lines: RequestLine[] = [];
  const droppedLines: DraftLine[] = [];
  for (const draftLine of draftLines) {
    const product = products.find(({ id }) => id === draftLine.productId);
    if (product?.isAvailable && product.unit === draftLine.unit) {
      lines.push({ product, quantityThousandths: draftLine.quantityThousandths });
    } else {
      droppedLines.push(draftLine);
    }
  }
  return { lines, droppedLines };
}

export function calculateGoodsEstimateCents(lines: RequestLine[]): number {
  return lines.reduce(
    (sum, line) => sum + calculateLineCents(line.quantityThousandths, line.product.unitPriceCents),
    0,
  );
}

/** Returns the latest pre-order date among `lines`, for which the whole order waits. */
export function findLatestPreOrderDate(lines: RequestLine[]): string | undefined {
  return lines
    .flatMap(({ product }) => product.availableFrom ?? [])
    .sort()
    .at(-1);
}
