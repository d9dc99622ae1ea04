import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { Button, Card, Notice, ScrollScreen, showToast } from '@/components/design-system';
import { PhotoField } from '@/components/photos/photo-field';
import { useOrder } from '@/hooks/orders/use-order';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';

import { OrderSummaryRow } from './order-summary-row';

type FeedbackFormLayoutProps = {
  orderId: string;
  photoField: Pick<ComponentProps<typeof PhotoField>, 'value' | 'onChange' | 'hint' | 'isPrivate'>;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  isDirty: boolean;
  submitLabel: string;
  successMessage: string;
  onSubmit: () => void;
  children: ReactNode;
};

/** What the forms of a dispute and of a review share. It returns to the order after a success. */
export function FeedbackFormLayout(props: FeedbackFormLayoutProps) {
  const { orderId, photoField, isDirty, submitLabel, successMessage, onSubmit, children } = props;
  const { isPending, isSuccess, error } = props.mutation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const { data: order } = useOrder(orderId);
  const [isUploading, setIsUploading] = useState(false);
  const uploadReason = isUploading ? t('photos.uploading') : undefined;

  // Leaves only after the render that turns `DiscardChangesSheet` off.
  useEffect(() => {
    if (!isSuccess) return;
    showToast(successMessage);
    navigation.goBack();
  }, [isSuccess, navigation, successMessage]);

  const footer = (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={submitLabel}
        isLoading={isPending}
        disabledReason={offlineReason ?? uploadReason}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      {order && (
        <Card>
          <OrderSummaryRow order={order} />
        </Card>
      )}
      {children}
      <PhotoField
        label={t('photos.optionalLabel')}
        isRemovable
        onUploadingChange={setIsUploading}
        {...photoField}
      />
      <DiscardChangesSheet hasChanges={isDirty && !isPending && !isSuccess} />
    </ScrollScreen>
  );
}
