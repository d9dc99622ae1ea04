import { z } from 'zod';

import { getLanguage, i18n, translateError } from './i18n';
import { formatPrice, parsePrice } from './money';

const MAX_PRICE_CENTS = 100_000;

/** Parses a typed price into a positive number of cents. */
export const priceSchema = z
  .string()
  .transform(parsePrice)
  .pipe(
    z
      .number(translateError('fields.errors.price'))
      .positive({ ...translateError('fields.errors.zeroPrice'), abort: true })
      .max(MAX_PRICE_CENTS, {
        error: () =>
          i18n.t('errors.fields.too_large', { limit: formatPrice(MAX_PRICE_CENTS, getLanguage()) }),
      }),
  );
