import { useTranslation } from 'react-i18next';

import { Badge, type StatusAppearance } from '@/components/design-system';
import type { BasketStatus } from '@/services/api/generated';

const statusAppearances: Record<BasketStatus, StatusAppearance> = {
  draft: { icon: 'create-outline', tone: 'warning' },
  published: { icon: 'pricetag-outline', tone: 'success' },
  soldOut: { icon: 'checkmark-done', tone: 'primary' },
  expired: { icon: 'time-outline', tone: 'neutral' },
  withdrawn: { icon: 'eye-off-outline', tone: 'neutral' },
};

export function BasketStatusBadge({ status }: { status: BasketStatus }) {
  const { t } = useTranslation();
  return <Badge {...statusAppearances[status]} label={t(`shop.statuses.${status}`)} />;
}
