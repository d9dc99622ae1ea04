import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, SectionHeading } from '@/components/design-system';
import { ListingNotice } from '@/components/farm-catalog/listing-notice';
import { ProDashboard } from '@/components/pro/pro-dashboard';
import { ProMenuRow } from '@/components/pro/pro-menu';
import { useFarmDashboard } from '@/hooks/farm-orders/use-farm-order-queries';
import { hasFarmDetails } from '@/lib/farm-orders';

import { ReceivedOrderCard } from './received-order-card';
import { RejectedChanges } from './rejected-changes';
import { RequestCard } from './request-card';

export function FarmDashboard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFarmDashboard();
  const openOrders = () => navigation.navigate('FarmOrders');

  return (
    <ProDashboard
      query={query}
      counts={({ toAnswerCount, awaitingPaymentCount: count, toHandOverCount }) => [
        { label: t('farmOrders.dashboard.toAnswer'), value: toAnswerCount },
        { label: t('farmOrders.dashboard.awaitingPayment', { count }), value: count },
        { label: t('farmOrders.dashboard.toHandOver'), value: toHandOverCount },
      ]}
      secondaryAction={
        <Button variant="outline" label={t('farmOrders.dashboard.orders')} onPress={openOrders} />
      }
      salesRoutes={['FarmOrders', 'Products', 'HandoverSettings', 'RelayPoints']}
    >
      {({ requests, handovers }) => (
        <>
          <RejectedChanges />
          <ListingNotice />
          {requests.length > 0 && <SectionHeading title={t('farmOrders.dashboard.requests')} />}
          {requests.filter(hasFarmDetails).map((order) => (
            <RequestCard key={order.id} order={order} />
          ))}
          <SectionHeading title={t('farmOrders.dashboard.handovers')} />
          {handovers.filter(hasFarmDetails).map((order) => (
            <ReceivedOrderCard key={order.id} order={order} />
          ))}
          <RowGroup>
            {handovers.length === 0 && (
              <ListRow
                icon="sunny-outline"
                title={t('farmOrders.dashboard.noHandover')}
                subtitle={t('farmOrders.dashboard.noHandoverHint')}
                onPress={openOrders}
              />
            )}
            <ProMenuRow route="HarvestList" />
          </RowGroup>
        </>
      )}
    </ProDashboard>
  );
}
