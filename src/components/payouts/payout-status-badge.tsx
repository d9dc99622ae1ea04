import { useTranslation } from 'react-i18next';

import { Badge, type StatusAppearance } from '@/components/design-system';
import type { PayoutStatus } from '@/services/api/generated';

const statusAppearances: Record<PayoutStatus, StatusAppearance> = {
  pending: { icon: 'time-outline', tone: 'warning' },
  sent: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export function PayoutStatusBadge({ status }: { status: PayoutStatus }) {
  const { t } = useTranslation();
  return <Badge {...statusAppearances[status]} label={t(`payouts.statuses.${status}`)} />;
}
