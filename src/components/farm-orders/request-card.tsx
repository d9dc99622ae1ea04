import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, ListRow, Text } from '@/components/design-system';
import { OrderCardFooter } from '@/components/orders/order-card-footer';
import { useFormatters } from '@/hooks/use-formatters';
import type { FarmOrder } from '@/lib/farm-orders';
import { useUnsentOrderEntry } from '@/stores/outbox-store';

import { AcceptanceSheet } from './acceptance-sheet';
import { FarmOrderLines } from './farm-order-lines';
import { ReceivedOrderCard } from './received-order-card';
import { useDeadlineValues } from './use-deadline-values';

/** A request on the dashboard, with its quantities, so that the farmer accepts it in two taps. */
export function RequestCard({ order }: { order: FarmOrder }) {
  const unsentEntry = useUnsentOrderEntry(order.id);
  const canAnswer = !unsentEntry && order.allowedActions.includes('answer');
  return canAnswer ? <AnswerableRequestCard order={order} /> : <ReceivedOrderCard order={order} />;
}

function AnswerableRequestCard({ order }: { order: FarmOrder }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const deadline = useDeadlineValues(order);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { conversationId, lines } = order.farm;

  return (
    <Card>
      <ListRow
        icon="chatbubble-outline"
        iconTone="warning"
        title={order.customerName}
        subtitle={t('farmOrders.farmer.answerDeadline', deadline)}
        onPress={() => navigation.navigate('Conversation', { conversationId, orderId: order.id })}
      />
      <Divider />
      <FarmOrderLines lines={lines} />
      <OrderCardFooter>
        <Text variant="bodyStrong">{formatPrice(order.quote.subtotalCents)}</Text>
        <Button
          size="small"
          icon="checkmark"
          label={t('farmOrders.farmer.accept')}
          onPress={() => setIsSheetOpen(true)}
        />
      </OrderCardFooter>
      {isSheetOpen && <AcceptanceSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
