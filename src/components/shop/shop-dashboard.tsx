import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/design-system';
import { ShopImpactCard } from '@/components/impact/impact-cards';
import { ProDashboard } from '@/components/pro/pro-dashboard';
import { RecurringBasketCard } from '@/components/recurring/recurring-basket-card';
import { useShopDashboard } from '@/hooks/shop/use-shop-queries';
import { useCurrentUser } from '@/stores/session-store';

import { NewBasketButton } from './new-basket-button';
import { RepublishCard } from './republish-card';
import { ReservationList } from './reservation-list';

export function ShopDashboard() {
  const { t } = useTranslation();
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
      secondaryAction={<NewBasketButton isCompact />}
      salesRoutes={['ShopOffers', 'RecurringBaskets', 'Pickups']}
    >
      {({ republishSuggestion, reservations, recurringBaskets }) => (
        <>
          {canPublish && republishSuggestion && (
            <RepublishCard key={republishSuggestion.id} basket={republishSuggestion} />
          )}
          <ReservationList orders={reservations} />
          {recurringBaskets.length > 0 && <SectionHeading title={t('recurring.title')} />}
          {recurringBaskets.map((recurringBasket) => (
            <RecurringBasketCard key={recurringBasket.id} recurringBasket={recurringBasket} />
          ))}
          <ShopImpactCard />
        </>
      )}
    </ProDashboard>
  );
}
