import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { phoneInputProps } from '@/components/account/input-props';
import { Button, FormTextField, Notice, Sheet } from '@/components/design-system';
import { useChooseHandover } from '@/hooks/farm-orders/use-farm-order-mutations';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { deliverySchema } from '@/lib/delivery-schema';
import { formatHandoverTitle } from '@/lib/farm-orders';
import { setFormErrors } from '@/services/api/error-messages';
import type { DeliveryInput, HandoverOffer } from '@/services/api/generated';

const formFieldNames = {
  'delivery.address': 'address',
  'delivery.landmark': 'landmark',
  'delivery.phoneNumber': 'phoneNumber',
} as const;

type DeliverySheetProps = {
  isOpen: boolean;
  orderId: string;
  offer: HandoverOffer;
  defaultValues: DeliveryInput;
  onClose: () => void;
};

/** It stays mounted while closed, which keeps what the customer typed. */
export function DeliverySheet({
  orderId,
  offer,
  defaultValues,
  ...sheetProps
}: DeliverySheetProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const chooseHandover = useChooseHandover(orderId);
  const form = useForm({ resolver: zodResolver(deliverySchema), defaultValues });
  const rootError = form.formState.errors.root?.message;

  const submitForm = form.handleSubmit((delivery) =>
    chooseHandover.mutate(
      { optionId: offer.optionId, delivery },
      {
        onSuccess: sheetProps.onClose,
        onError: (error) => setFormErrors(form, error, formFieldNames),
      },
    ),
  );

  const footer = (
    <>
      {!!rootError && <Notice tone="danger" message={rootError} />}
      <Button
        label={t('farmOrders.delivery.confirm')}
        isLoading={chooseHandover.isPending}
        disabledReason={offlineReason}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet title={formatHandoverTitle(offer)} footer={footer} {...sheetProps}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('farmOrders.delivery.address')}
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('landmark')}
      />
      <FormTextField
        control={form.control}
        name="landmark"
        label={t('farmOrders.delivery.landmark')}
        hint={t('farmOrders.delivery.landmarkHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phoneNumber')}
      />
      <FormTextField
        control={form.control}
        name="phoneNumber"
        label={t('farmOrders.delivery.phoneNumber')}
        hint={t('farmOrders.delivery.phoneNumberHint')}
        {...phoneInputProps}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
