import type { ShopBasket } from '@/services/api/generated';

import { getBasketSlot } from './basket-slot';
import { formatTimeWindow } from './dates';
import { getLanguage, i18n } from './i18n';
import { formatPrice } from './money';

/** Returns a line such as "Quantity: 2" for each field whose value is short enough to show. */
function describeFields(basket: ShopBasket, now: Date): string[] {
  const language = getLanguage();
  const labels = i18n.t('basketForm.labels', { returnObjects: true });
  const allergenNames = basket.allergens.map((allergen) => i18n.t(`allergens.names.${allergen}`));
  return [
    [labels.quantity, String(basket.quantity)],
    [labels.title, basket.title],
    [labels.originalValueCents, formatPrice(basket.originalValueCents, language)],
    [labels.priceCents, formatPrice(basket.priceCents, language)],
    [i18n.t('basketForm.pickup'), formatTimeWindow(getBasketSlot(basket), now, language)],
    [labels.category, i18n.t(`basketForm.categories.${basket.category}`)],
    [labels.allergens, allergenNames.join(', ') || i18n.t('basketForm.noAllergens')],
  ].map(([label, value]) => i18n.t('basketForm.conflict.field', { label, value }));
}

/** Returns one line for each change that the shop made between `previous` and `current`. */
export function describeBasketChanges(
  previous: ShopBasket,
  current: ShopBasket,
  now: Date,
): string[] {
  const previousLines = describeFields(previous, now);
  const lines = describeFields(current, now).filter((line) => !previousLines.includes(line));
  if (current.photo.id !== previous.photo.id) lines.push(i18n.t('basketForm.conflict.photo'));
  if (current.description !== previous.description) {
    lines.push(i18n.t('basketForm.conflict.description'));
  }
  if (previous.status === 'draft' && current.status !== 'draft') {
    lines.push(i18n.t('shop.published'));
  }
  return lines;
}
