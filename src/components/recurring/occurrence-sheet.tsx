import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityStepper } from '@/components/basket-form/quantity-field';
import { Button, Notice, Sheet, showToast, Text } from '@/components/design-system';
import { BasketActionSheet } from '@/components/shop/basket-action-sheet';
import { useChangeOccurrence } from '@/hooks/schedules/use-recurring-baskets';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { listOccurrenceActions } from '@/lib/basket-schedule';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Occurrence, RecurringBasket } from '@/services/api/generated';

type OccurrenceSheetProps = {
  recurringBasket: RecurringBasket;
  occurrence: Occurrence;
  onClose: () => void;
};

/** Changes one day. It is open while mounted. */
export function OccurrenceSheet(props: OccurrenceSheetProps) {
  const { basket } = props.occurrence;
  // A publication during the edit must not swap the sheets, which would hide the server's refusal.
  const [wasPublished] = useState(basket !== undefined);
  if (!wasPublished || !basket) return <UnpublishedOccurrenceSheet {...props} />;

  const allowedActions = listOccurrenceActions(basket);
  return <BasketActionSheet basket={{ ...basket, allowedActions }} onClose={props.onClose} />;
}

function UnpublishedOccurrenceSheet({
  recurringBasket,
  occurrence,
  onClose,
}: OccurrenceSheetProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const change = useChangeOccurrence(recurringBasket.id);
  const [quantity, setQuantity] = useState(occurrence.quantity);
  const wasSkipped = occurrence.status === 'skipped';
  const isSkipping = change.isPending && change.variables.isSkipped;
  const isSaving = change.isPending && !isSkipping;

  function saveOccurrence(isSkipped: boolean) {
    function handleSuccess() {
      onClose();
      showToast(t(isSkipped ? 'recurring.day.skipped' : 'recurring.day.saved'));
    }
    change.mutate({ day: occurrence.day, isSkipped, quantity }, { onSuccess: handleSuccess });
  }

  return (
    <Sheet isOpen title={formatDay(occurrence.slot.start)} onClose={onClose}>
      <Text color="secondaryText">
        {t('recurring.day.message', { title: recurringBasket.title })}
      </Text>
      <QuantityStepper value={quantity} onChange={setQuantity} />
      {change.error && <Notice tone="danger" message={getErrorMessage(change.error)} />}
      <Button
        label={t(wasSkipped ? 'recurring.day.restore' : 'basketForm.save')}
        isLoading={isSaving}
        disabled={isSkipping}
        disabledReason={offlineReason}
        onPress={() => saveOccurrence(false)}
      />
      {!wasSkipped && (
        <Button
          variant="outline"
          icon="play-skip-forward-outline"
          label={t('recurring.day.skip')}
          isLoading={isSkipping}
          disabled={isSaving || !isOnline}
          onPress={() => saveOccurrence(true)}
        />
      )}
    </Sheet>
  );
}
