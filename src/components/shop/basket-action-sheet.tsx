import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, showToast } from '@/components/design-system';
import { useCloseGuard } from '@/components/pro/use-close-guard';
import type { ShopBasket } from '@/services/api/generated';

import { BasketActionMenu } from './basket-action-menu';
import { basketSteps, type BasketStep } from './basket-action-steps';

/** Offers the actions that the server allows on `basket`. It is open while mounted. */
export function BasketActionSheet({
  basket,
  onClose,
}: {
  basket: ShopBasket;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [step, setStep] = useState<BasketStep>();
  const { sheetProps, onDirtyChange } = useCloseGuard(onClose);

  function renderStep(name: BasketStep) {
    const Step = basketSteps[name];
    function handleSuccess() {
      onClose();
      showToast(t(`shop.${name}.success`));
    }
    return (
      <Step
        basket={basket}
        onSuccess={handleSuccess}
        onBack={() => setStep(undefined)}
        onDirtyChange={onDirtyChange}
      />
    );
  }

  return (
    <Sheet isOpen title={step ? t(`shop.actions.${step}`) : basket.title} {...sheetProps}>
      {step ? (
        renderStep(step)
      ) : (
        <BasketActionMenu basket={basket} onSelectStep={setStep} onClose={onClose} />
      )}
    </Sheet>
  );
}
