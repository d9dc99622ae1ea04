import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Divider, Notice } from '@/components/design-system';
import { CancelOrderButton } from '@/components/orders/cancel-order-button';
import { OrderStatusNotice } from '@/components/orders/order-status-notice';
import { InlinePickupCode } from '@/components/orders/pickup-code';
import { AmountLine } from '@/components/orders/quote-breakdown';
import type { FarmOrder } from '@/lib/farm-orders';
import { useSavedOrder } from '@/stores/pickup-code-store';

import { FarmCheckout } from './farm-checkout';
import { ChosenHandoverRow } from './handover-rows';
import { OrderAgainButton } from './order-again-button';
import { useDeadlineValues } from './use-deadline-values';

type ControlsProps = { order: FarmOrder };

export function CustomerOrderControls({ order }: ControlsProps) {
  return (
    <>
      <OrderStatusNotice order={order} />
      {order.status === 'requested' && <RequestSummary order={order} />}
      {order.farm.offers.length > 0 && <FarmCheckout order={order} />}
      {!!order.paidAt && <PaidOrderSummary order={order} />}
      {!order.isActive && <OrderAgainButton order={order} variant="outline" />}
      <CancelOrderButton order={order} />
    </>
  );
}

function RequestSummary({ order }: ControlsProps) {
  const { t } = useTranslation();
  const deadline = useDeadlineValues(order);
  return (
    <>
      <Divider />
      <AmountLine label={t('farmOrders.estimate')} cents={order.quote.subtotalCents} />
      <Notice message={t('farmOrders.customer.awaitingAnswer', deadline)} />
    </>
  );
}

function PaidOrderSummary({ order }: ControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCode = useSavedOrder(order.id) !== undefined;

  return (
    <>
      <Divider />
      <AmountLine label={t('farmOrders.totalWithFees')} cents={order.quote.totalCents} />
      {hasCode && (
        <>
          <ChosenHandoverRow order={order} />
          <Card fill="primaryTint" style={styles.code}>
            <InlinePickupCode orderId={order.id} />
          </Card>
        </>
      )}
      <Button
        variant={hasCode ? 'primary' : 'outline'}
        icon={hasCode ? 'qr-code-outline' : undefined}
        label={t(`farmOrders.customer.${hasCode ? 'showCode' : 'showOrder'}`)}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center' },
});
