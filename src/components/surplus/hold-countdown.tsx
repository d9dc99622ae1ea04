import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';
import { useNow } from '@/hooks/use-now';
import { formatCountdown } from '@/lib/durations';
import type { Order } from '@/services/api/generated';

/** Counts down by the server's clock. `children` is an action shown below the time. */
export function HoldCountdown({ order, children }: PropsWithChildren<{ order: Order }>) {
  const { t } = useTranslation();
  const now = useNow(1000);
  if (!order.expiresAt) return null;

  return (
    <Notice
      tone="warning"
      icon="timer-outline"
      message={t('checkout.heldFor', { count: order.surplus?.quantity ?? 1 })}
      emphasis={formatCountdown(Date.parse(order.expiresAt) - now.getTime())}
      isAnnounced={false}
    >
      {children}
    </Notice>
  );
}
