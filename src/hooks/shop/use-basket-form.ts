import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { describeBasketChanges } from '@/lib/basket-changes';
import { createBasketSchema } from '@/lib/basket-schema';
import { createDefaultSlot, getBasketSlot, toSlotValues } from '@/lib/basket-slot';
import { getLanguage } from '@/lib/i18n';
import { toBasketInput, toContentValues } from '@/lib/shop-baskets';
import { hasErrorCode } from '@/services/api/api-error';
import { setFormErrors } from '@/services/api/error-messages';
import type { BasketInput, ShopBasket } from '@/services/api/generated';
import { getServerTime } from '@/services/api/server-clock';

import { useSaveBasket } from './use-basket-mutations';
import { fetchShopBasket } from './use-shop-queries';

const formFieldNames = { photoId: 'photo', slotStart: 'startTime', slotEnd: 'endTime' } as const;
const lockedFieldNames = [
  'originalValueCents',
  'priceCents',
  'day',
  'startTime',
  'endTime',
  'endsNextDay',
] as const;

export type BasketFormOptions = {
  /** The basket to edit. Without it the form creates one. */
  basket?: ShopBasket;
  /** The basket that a new one is copied from. */
  template?: ShopBasket;
};

function getDefaultValues({ basket, template }: BasketFormOptions) {
  const slot = basket ? getBasketSlot(basket) : template?.republishSlot;
  return {
    ...toContentValues(basket ?? template, getLanguage()),
    ...toSlotValues(slot ?? createDefaultSlot(getServerTime())),
  };
}

export function useBasketForm(options: BasketFormOptions) {
  const { basket } = options;
  // The source of the form's default values. `basket` also follows background refetches.
  const [baseBasket, setBaseBasket] = useState(basket);
  const saveBasket = useSaveBasket(baseBasket);
  const form = useForm({
    resolver: zodResolver(createBasketSchema(getServerTime, basket)),
    defaultValues: getDefaultValues(options),
    mode: 'onTouched',
  });
  const { resetField } = form;
  const isLocked = Boolean(basket?.activeOrderCount);

  // An order can arrive during the edit. Changes to fields that it locks could never be saved.
  useEffect(() => {
    if (isLocked) lockedFieldNames.forEach((name) => resetField(name));
  }, [isLocked, resetField]);

  // Loads the stored values into the fields that the user has not edited, and returns the changes.
  const merge = useMutation({
    mutationFn: async (outdatedBasket: ShopBasket) => {
      const storedBasket = await fetchShopBasket(outdatedBasket.id);
      form.reset(getDefaultValues({ basket: storedBasket }), { keepDirtyValues: true });
      setBaseBasket(storedBasket);
      return describeBasketChanges(outdatedBasket, storedBasket, getServerTime());
    },
    onError: (error) => setFormErrors(form, error),
  });

  function handleSaveError(error: Error) {
    if (baseBasket && hasErrorCode(error, 'basket_changed')) merge.mutate(baseBasket);
    else setFormErrors(form, error, formFieldNames);
  }

  function submitForm(status: BasketInput['status']) {
    Keyboard.dismiss();
    return form.handleSubmit((values) =>
      saveBasket.mutate(toBasketInput(values, values.slot, status), { onError: handleSaveError }),
    )();
  }

  return {
    form,
    isLocked,
    isPending: saveBasket.isPending || merge.isPending,
    concurrentChanges: merge.data,
    dismissConcurrentChanges: merge.reset,
    saveBasket,
    submitForm,
  };
}
