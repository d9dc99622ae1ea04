import type { ReactNode } from 'react';

import { ListRow } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

export function OrderSummaryRow({ order, accessory }: { order: Order; accessory?: ReactNode }) {
  const { formatTimeWindow } = useFormatters();
  return (
    <ListRow
      photoUri={resolveServerUrl(order.photo.cardUrl)}
      photoSize="large"
      title={order.title}
      subtitle={order.partnerName}
      detail={order.window && formatTimeWindow(order.window)}
      accessory={accessory}
    />
  );
}
