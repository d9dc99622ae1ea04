import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProDashboard } from '@/components/pro/pro-dashboard';
import { ScanButton } from '@/components/pro/scan-button';
import { useShopDashboard } from '@/hooks/shop/use-shop-queries';
import { useCurrentUser } from '@/stores/session-store';

import { NewBasketButton } from './new-basket-button';
import { RepublishCard } from './republish-card';
import { ReservationList } from './reservation-list';

export function ShopDashboard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useShopDashboard();
  const canPublish = useCurrentUser()?.partner?.status === 'approved';

  return (
    <ProDashboard
      query={query}
      counts={({ toHandOverCount, collectedCount, onSaleCount }) => [
        { label: t('shop.counts.toHandOver'), value: toHandOverCount },
        { label: t('shop.counts.collected', { count: collectedCount }), value: collectedCount },
        { label: t('shop.counts.onSale'), value: onSaleCount },
      ]}
      actions={
        <>
          <ScanButton />
          <NewBasketButton isCompact />
        </>
      }
      menu={[
        {
          icon: 'pricetags-outline',
          title: t('shop.offers.title'),
          subtitle: t('shop.menu.offers'),
          onPress: () => navigation.navigate('ShopOffers'),
        },
        {
          icon: 'qr-code-outline',
          title: t('pickups.title'),
          subtitle: t('shop.menu.pickups'),
          onPress: () => navigation.navigate('Pickups'),
        },
      ]}
    >
      {({ republishSuggestion, reservations }) => (
        <>
          {canPublish && republishSuggestion && (
            <RepublishCard key={republishSuggestion.id} basket={republishSuggestion} />
          )}
          <ReservationList orders={reservations} />
        </>
      )}
    </ProDashboard>
  );
}
