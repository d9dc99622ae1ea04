import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/design-system';
import { usePublishDraft, useSaveBasket } from '@/hooks/shop/use-basket-mutations';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { i18n } from '@/lib/i18n';
import { getPublicationSlot, toBasketInput } from '@/lib/shop-baskets';
import { ApiError } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import type { ShopBasket } from '@/services/api/generated';

function getPublicationErrorMessage(error: Error): string {
  const hasSlotStarted =
    error instanceof ApiError && error.body?.fields?.slotStart?.reason === 'in_past';
  return hasSlotStarted ? i18n.t('shop.republish.slotStarted') : getErrorMessage(error);
}

/** Publishes a draft, or a copy of any other basket, without opening the form. */
export function useBasketPublication(basket: ShopBasket, onPublished: () => void) {
  const { t } = useTranslation();
  const { formatTimeWindow } = useFormatters();
  const publishDraft = usePublishDraft(basket.id);
  const publishCopy = useSaveBasket();
  const isDraft = basket.status === 'draft';
  const { isPending, error } = isDraft ? publishDraft : publishCopy;
  const slot = getPublicationSlot(basket, useNow());

  function onSuccess() {
    onPublished();
    showToast(t('shop.published'));
  }

  // Only the response was lost. A retry would now publish a copy.
  const isPublishedDespiteError = publishDraft.isError && !isDraft;
  const confirmPublication = useEffectEvent(onSuccess);
  useEffect(() => {
    if (isPublishedDespiteError) confirmPublication();
  }, [isPublishedDespiteError]);

  function publishBasket() {
    if (isPending) return;
    if (isDraft) publishDraft.mutate(slot, { onSuccess });
    else publishCopy.mutate(toBasketInput(basket, slot), { onSuccess });
  }

  return {
    summary: `${t('shop.basketCount', { count: basket.quantity })} · ${formatTimeWindow(slot)}`,
    errorMessage: error ? getPublicationErrorMessage(error) : undefined,
    isPending,
    publishBasket,
  };
}
