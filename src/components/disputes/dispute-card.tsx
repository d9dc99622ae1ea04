import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chevron, Divider, ListRow, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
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
      <Divider />
      <View style={styles.footer}>
        <DisputeStatusBadge status={dispute.status} canReply={dispute.canReply} />
        <Text variant="caption" color="secondaryText">
          {formatDate(dispute.createdAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
