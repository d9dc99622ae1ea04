import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Chevron,
  ListRow,
  RowGroup,
  ScalePressable,
  Text,
} from '@/components/design-system';
import { handoverModeIcons } from '@/components/farm/handover-mode-icons';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { formatAddress } from '@/lib/addresses';
import { sumProducts, type PackingList, type ScheduledOrder } from '@/lib/harvest-list';
import { formatDeliveryDetails, formatPackingTitle } from '@/lib/harvest-text';

export function PackingListCard({ list }: { list: PackingList }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={handoverModeIcons[list.mode]}
        title={formatPackingTitle(list)}
        subtitle={list.relayPoint && formatAddress(list.relayPoint.location)}
        trailing={<Badge label={t('harvest.orderCount', { count: list.orders.length })} />}
      />
      {list.orders.map((order) => (
        <PackingRow key={order.id} order={order} />
      ))}
    </RowGroup>
  );
}

function PackingRow({ order }: { order: ScheduledOrder }) {
  const navigation = useNavigation();
  const { formatQuantity, formatTimeRange } = useFormatters();
  const { conversationId } = order.farm;

  return (
    <ScalePressable
      onPress={() => navigation.navigate('Conversation', { conversationId, orderId: order.id })}
      style={styles.row}
    >
      <ListRow
        title={order.customerName}
        subtitle={formatTimeRange(order.window)}
        detail={formatDeliveryDetails(order)}
        accessory={<Chevron />}
      />
      {sumProducts([order]).map(({ key, name, quantityThousandths, unit }) => (
        <View key={key} style={styles.line}>
          <Text variant="small" style={styles.name}>
            {name}
          </Text>
          <Text variant="smallStrong">{formatQuantity(quantityThousandths, unit)}</Text>
        </View>
      ))}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
