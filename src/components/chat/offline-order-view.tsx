import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/design-system';
import { FarmOrderCard } from '@/components/farm-orders/farm-order-card';
import { spacing } from '@/constants/theme';
import { useOrder } from '@/hooks/orders/use-order';
import type { MessageEntry } from '@/stores/outbox-store';
import { useCurrentUser } from '@/stores/session-store';

import { UnsentMessage } from './unsent-message';

type OfflineOrderViewProps = { orderId: string; unsentEntries: MessageEntry[] };

/** An order's card without the history of its conversation, which cannot be loaded. */
export function OfflineOrderView({ orderId, unsentEntries }: OfflineOrderViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: order } = useOrder(orderId);
  const isFarmer = useCurrentUser()?.partner?.id === order?.partnerId;
  const title = isFarmer ? order?.customerName : order?.partnerName;
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Text variant="caption" color="secondaryText" align="center">
        {t('offlineWork.noHistory')}
      </Text>
      <FarmOrderCard orderId={orderId} />
      {unsentEntries.map((entry) => (
        <UnsentMessage key={entry.id} entry={entry} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
