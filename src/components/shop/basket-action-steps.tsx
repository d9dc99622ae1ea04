import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityStepper } from '@/components/basket-form/quantity-field';
import { ConfirmationStep } from '@/components/pro/confirmation-step';
import { ReasonForm } from '@/components/pro/reason-sheet';
import {
  useCancelBasketOrders,
  useDeleteDraft,
  useSetBasketQuantity,
  useWithdrawBasket,
} from '@/hooks/shop/use-basket-mutations';
import { getReservedQuantity } from '@/lib/shop-baskets';
import type { ShopBasket } from '@/services/api/generated';

type StepProps = {
  basket: ShopBasket;
  onSuccess: () => void;
  onBack: () => void;
  onDirtyChange: (isDirty: boolean) => void;
};

function ChangeQuantityStep({ basket, onSuccess, onBack }: StepProps) {
  const { t } = useTranslation();
  const saveQuantity = useSetBasketQuantity(basket.id);
  const [selectedQuantity, setSelectedQuantity] = useState(basket.quantity);
  const reservedQuantity = getReservedQuantity(basket);
  // Customers can reserve while the sheet is open.
  const quantity = Math.max(selectedQuantity, reservedQuantity);
  return (
    <ConfirmationStep
      message={t('shop.changeQuantity.message', { count: quantity - reservedQuantity })}
      confirmLabel={t('basketForm.save')}
      mutation={saveQuantity}
      onConfirm={() => saveQuantity.mutate(quantity, { onSuccess })}
      onBack={onBack}
    >
      <QuantityStepper
        value={quantity}
        reservedQuantity={reservedQuantity}
        onChange={setSelectedQuantity}
      />
    </ConfirmationStep>
  );
}

function WithdrawStep({ basket, onSuccess, onBack }: StepProps) {
  const { t } = useTranslation();
  const withdrawBasket = useWithdrawBasket(basket.id);
  return (
    <ConfirmationStep
      message={t('shop.withdraw.message', { title: basket.title })}
      confirmLabel={t('shop.withdraw.confirm')}
      isDestructive
      mutation={withdrawBasket}
      onConfirm={() => withdrawBasket.mutate(undefined, { onSuccess })}
      onBack={onBack}
    />
  );
}

function DeleteStep({ basket, onSuccess, onBack }: StepProps) {
  const { t } = useTranslation();
  const deleteDraft = useDeleteDraft(basket.id);
  return (
    <ConfirmationStep
      message={t('shop.delete.message', { title: basket.title })}
      confirmLabel={t('shop.delete.confirm')}
      isDestructive
      mutation={deleteDraft}
      onConfirm={() => deleteDraft.mutate(undefined, { onSuccess })}
      onBack={onBack}
    />
  );
}

function CancelOrdersStep({ basket, ...callbacks }: StepProps) {
  const { t } = useTranslation();
  const cancelOrders = useCancelBasketOrders(basket.id);
  return (
    <ReasonForm
      message={t('shop.cancelOrders.message', {
        count: basket.activeOrderCount,
        title: basket.title,
      })}
      confirmLabel={t('shop.cancelOrders.confirm')}
      onConfirm={cancelOrders.mutateAsync}
      {...callbacks}
    />
  );
}

/** The actions that ask a question before they run. */
export const basketSteps = {
  changeQuantity: ChangeQuantityStep,
  withdraw: WithdrawStep,
  delete: DeleteStep,
  cancelOrders: CancelOrdersStep,
};

export type BasketStep = keyof typeof basketSteps;
