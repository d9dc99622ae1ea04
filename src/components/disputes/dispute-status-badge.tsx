import { useTranslation } from 'react-i18next';

import { Badge, type StatusAppearance } from '@/components/design-system';
import type { DisputeStatus } from '@/services/api/generated';

export const disputeStatusAppearances: Record<DisputeStatus, StatusAppearance> = {
  open: { icon: 'hourglass-outline', tone: 'warning' },
  refunded: { icon: 'arrow-undo-outline', tone: 'success' },
  partiallyRefunded: { icon: 'arrow-undo-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'neutral' },
};

type DisputeStatusBadgeProps = { status: DisputeStatus; canReply?: boolean };

export function DisputeStatusBadge({ status, canReply }: DisputeStatusBadgeProps) {
  const { t } = useTranslation();
  if (canReply) {
    return <Badge icon="chatbubble-outline" tone="warning" label={t('disputes.toAnswer')} />;
  }
  return <Badge {...disputeStatusAppearances[status]} label={t(`disputes.statuses.${status}`)} />;
}
