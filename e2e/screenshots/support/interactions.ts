import type { ParseKeys } from 'i18next';

import type { Scenario } from './scenario';

/** Presses, in order, the buttons whose names are the translations of `keys`. */
export function pressButtons(...keys: ParseKeys[]): NonNullable<Scenario['interact']> {
  return async (page, t) => {
    for (const key of keys)
      await page
        .getByRole('button', { name: t(key) })
        .last()
        .click();
  };
}
