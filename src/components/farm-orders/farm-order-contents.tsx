import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/design-system';
import type { FarmOrder } from '@/lib/farm-orders';

import { FarmOrderLines } from './farm-order-lines';

/** The farm part of Order detail: the products, and the way back to the conversation. */
export function FarmOrderContents({ order }: { order: FarmOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversationId, lines } = order.farm;

  return (
    <>
      <Button
        variant="outline"
        icon="chatbubble-ellipses-outline"
        label={t('farmOrders.openConversation')}
        onPress={() =>
          navigation.navigate('Conversation', { conversationId, orderId: order.id }, { pop: true })
        }
      />
      <Card>
        <FarmOrderLines lines={lines} />
      </Card>
    </>
  );
}
