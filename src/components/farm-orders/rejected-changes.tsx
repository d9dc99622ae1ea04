import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';
import { useOrder } from '@/hooks/orders/use-order';
import { formatReasonForFarmer } from '@/lib/farm-orders';
import { i18n } from '@/lib/i18n';
import { getRejectionMessage } from '@/services/api/error-messages';
import type { ErrorBody, Order } from '@/services/api/generated';
import { removeOutboxEntry, useFarmOrderEntries, type FarmOrderEntry } from '@/stores/outbox-store';

/** Explains each answer or completion that the server refused, or only that of `orderId`. */
export function RejectedChanges({ orderId }: { orderId?: string }) {
  return useFarmOrderEntries()
    .filter((entry) => !orderId || entry.orderId === orderId)
    .map(
      (entry) =>
        entry.rejection && (
          <RejectedChange key={entry.id} entry={entry} rejection={entry.rejection} />
        ),
    );
}

function RejectedChange({ entry, rejection }: { entry: FarmOrderEntry; rejection: ErrorBody }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: order } = useOrder(entry.orderId);
  const isConflict = rejection.code === 'invalid_transition';
  const canEditAnswer = !isConflict && order?.allowedActions.includes('answer');

  return (
    <Notice
      tone="danger"
      title={t(`offlineWork.rejected.${entry.kind}`, { name: entry.customerName })}
      message={(isConflict && explainConflict(entry, order)) || getRejectionMessage(rejection)}
    >
      {canEditAnswer ? (
        <Button
          variant="outline"
          size="small"
          label={t('offlineWork.rejected.editAnswer')}
          onPress={() => navigation.navigate('FarmAnswer', { orderId: entry.orderId })}
        />
      ) : (
        <Button
          variant="outline"
          size="small"
          label={t('farm.request.acknowledge')}
          onPress={() => removeOutboxEntry(entry.id)}
        />
      )}
    </Notice>
  );
}

/** Returns undefined while `order` is missing or predates the conflict. */
function explainConflict({ kind }: FarmOrderEntry, order: Order | undefined): string | undefined {
  const action = kind === 'farmAnswer' ? 'answer' : 'complete';
  if (!order || order.allowedActions.includes(action)) return undefined;
  if (order.statusReason) return formatReasonForFarmer(order.statusReason, order.customerName);
  // A request is past its deadline shortly before the server's job declines it.
  if (order.status === 'requested') return formatReasonForFarmer('noAnswer', order.customerName);
  return i18n.t(`offlineWork.conflicts.${kind}`);
}
