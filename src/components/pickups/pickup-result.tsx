import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  ListRow,
  Text,
  useAnnouncement,
  type StatusAppearance,
} from '@/components/design-system';
import { FarmOrderLines } from '@/components/farm-orders/farm-order-lines';
import { spacing, tones } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { formatOrderTitle } from '@/lib/orders';
import { hasErrorCode } from '@/services/api/api-error';
import type { ErrorCode, Order } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

const rejectionAppearances = {
  code_not_found: { icon: 'close-circle', tone: 'danger' },
  already_collected: { icon: 'bag-check', tone: 'warning' },
  order_refunded: { icon: 'arrow-undo-circle', tone: 'warning' },
  pickup_time_over: { icon: 'time', tone: 'warning' },
} satisfies Partial<Record<ErrorCode, StatusAppearance>>;

type RejectionCode = keyof typeof rejectionAppearances;

/** Returns why the server rejected a pickup code, or undefined for a failure that can be retried. */
export function getRejectionCode(error: Error | null): RejectionCode | undefined {
  const rejectionCodes = Object.keys(rejectionAppearances) as RejectionCode[];
  return rejectionCodes.find((code) => hasErrorCode(error, code));
}

export function PickupRejection({ code }: { code: RejectionCode }) {
  const { t } = useTranslation();
  return (
    <ResultCard {...rejectionAppearances[code]} title={t(`errors.codes.${code}`)}>
      <Text variant="small">{t(`pickups.rejections.${code}`)}</Text>
    </ResultCard>
  );
}

export function PickupSuccess({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <ResultCard icon="checkmark-circle" tone="success" title={t('pickups.validated')}>
      <ListRow
        photoUri={resolveServerUrl(order.photo.cardUrl)}
        title={t('pickups.handOver', { item: formatOrderTitle(order) })}
        subtitle={order.customerName}
        detail={t('pickups.alreadyPaid', { amount: formatPrice(order.quote.subtotalCents) })}
      />
      {order.farm && <FarmOrderLines lines={order.farm.lines} isCompact />}
    </ResultCard>
  );
}

function ResultCard({
  icon,
  tone,
  title,
  children,
}: PropsWithChildren<StatusAppearance & { title: string }>) {
  const { text, fill } = tones[tone];
  useAnnouncement(title);
  return (
    <Card fill={fill} style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={30} color={text} />
        <Text role="heading" variant="subtitle" color={text} style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
