import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, SectionHeading } from '@/components/design-system';
import { ListingNotice } from '@/components/farm-catalog/listing-notice';
import { useFarmCatalogMenu } from '@/components/farm-catalog/use-farm-catalog-menu';
import { ProDashboard } from '@/components/pro/pro-dashboard';
import { ScanButton } from '@/components/pro/scan-button';
import { useFarmDashboard } from '@/hooks/farm-orders/use-farm-order-queries';
import { hasFarmDetails } from '@/lib/farm-orders';
import type { Order } from '@/services/api/generated';

import { ReceivedOrderCard } from './received-order-card';
import { RejectedChanges } from './rejected-changes';

export function FarmDashboard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFarmDashboard();
  const catalogMenu = useFarmCatalogMenu();
  const openOrders = () => navigation.navigate('FarmOrders');

  return (
    <ProDashboard
      query={query}
      counts={({ toAnswerCount, awaitingPaymentCount: count, toHandOverCount }) => [
        { label: t('farmOrders.dashboard.toAnswer'), value: toAnswerCount },
        { label: t('farmOrders.dashboard.awaitingPayment', { count }), value: count },
        { label: t('farmOrders.dashboard.toHandOver'), value: toHandOverCount },
      ]}
      actions={
        <>
          <ScanButton />
          <Button variant="outline" label={t('farmOrders.dashboard.orders')} onPress={openOrders} />
        </>
      }
      menu={[
        {
          icon: 'receipt-outline',
          title: t('farmOrders.list.title'),
          subtitle: t('farmOrders.dashboard.ordersHint'),
          onPress: openOrders,
        },
        ...catalogMenu,
      ]}
    >
      {({ requests, handovers }) => (
        <>
          <RejectedChanges />
          <ListingNotice />
          <Card>
            <ListRow
              icon="leaf-outline"
              title={t('harvest.title')}
              subtitle={t('harvest.hint')}
              onPress={() => navigation.navigate('HarvestList')}
            />
          </Card>
          {requests.length > 0 && <SectionHeading title={t('farmOrders.dashboard.requests')} />}
          <OrderCards orders={requests} />
          <SectionHeading title={t('farmOrders.dashboard.handovers')} />
          <OrderCards orders={handovers} />
          {handovers.length === 0 && (
            <Card>
              <ListRow
                icon="sunny-outline"
                title={t('farmOrders.dashboard.noHandover')}
                subtitle={t('farmOrders.dashboard.noHandoverHint')}
                onPress={openOrders}
              />
            </Card>
          )}
        </>
      )}
    </ProDashboard>
  );
}

function OrderCards({ orders }: { orders: Order[] }) {
  return orders
    .filter(hasFarmDetails)
    .map((order) => <ReceivedOrderCard key={order.id} order={order} />);
}
