import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Chevron, ListRow, Text } from '@/components/design-system';
import { OrderCardFooter } from '@/components/orders/order-card-footer';
import { useFormatters } from '@/hooks/use-formatters';
import type { Dispute } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { DisputeStatusBadge } from './dispute-status-badge';

/** A row of a partner's disputes. */
export function DisputeCard({ dispute }: { dispute: Dispute }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Dispute', { orderId: dispute.id })}>
      <ListRow
        photoUri={resolveServerUrl(dispute.orderPhoto.cardUrl)}
        title={t(`disputes.reasons.${dispute.reason}`)}
        subtitle={`${dispute.customerName} · ${dispute.orderTitle}`}
        accessory={<Chevron />}
      />
      <OrderCardFooter>
        <DisputeStatusBadge status={dispute.status} canReply={dispute.canReply} />
        <Text variant="caption" color="secondaryText">
          {formatDate(dispute.createdAt)}
        </Text>
      </OrderCardFooter>
    </Card>
  );
}
