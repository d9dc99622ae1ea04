import { useTranslation } from 'react-i18next';

import { Badge, Notice } from '@/components/design-system';
import { PartnerOrderStatusBadge } from '@/components/pro/partner-order-row';
import type { FarmOrder } from '@/lib/farm-orders';
import { useUnsentOrderEntry, type FarmOrderEntry } from '@/stores/outbox-store';

/** The status of an order for its farmer, or "Not sent yet" while the outbox holds a change. */
export function FarmerStatusBadge({ order }: { order: FarmOrder }) {
  const { t } = useTranslation();
  const unsentEntry = useUnsentOrderEntry(order.id);
  if (!unsentEntry) return <PartnerOrderStatusBadge order={order} />;
  return <Badge icon="cloud-upload-outline" tone="neutral" label={t('chat.statuses.queued')} />;
}

export function UnsentChangeNotice({ entry }: { entry: FarmOrderEntry }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="primary"
      icon="cloud-upload-outline"
      title={t(`offlineWork.unsent.${getChangeName(entry)}`)}
      message={t('offlineWork.unsent.message')}
      isAnnounced
    />
  );
}

function getChangeName(entry: FarmOrderEntry) {
  if (entry.kind === 'farmCompletion') return 'completion';
  return entry.answer.lines.some((line) => line.quantityThousandths > 0) ? 'acceptance' : 'refusal';
}
