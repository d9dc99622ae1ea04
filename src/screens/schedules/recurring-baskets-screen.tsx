import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Button, EmptyState, ListSkeleton, ScrollScreen } from '@/components/design-system';
import { RecurringBasketCard } from '@/components/recurring/recurring-basket-card';
import { useRecurringBaskets } from '@/hooks/schedules/use-recurring-baskets';
import { useCurrentUser } from '@/stores/session-store';

export function RecurringBasketsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecurringBaskets();
  const isSuspended = useCurrentUser()?.partner?.status === 'suspended';

  const footer = (
    <Button
      icon="add"
      label={t('recurring.newTitle')}
      disabledReason={isSuspended ? t('pro.suspended.title') : undefined}
      onPress={() => navigation.navigate('NewRecurringBasket')}
    />
  );

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(recurringBaskets) => (
        <ScrollScreen footer={footer} onRefresh={query.refetch}>
          {recurringBaskets.length === 0 && (
            <EmptyState title={t('recurring.emptyTitle')} message={t('recurring.emptyMessage')} />
          )}
          {recurringBaskets.map((recurringBasket) => (
            <RecurringBasketCard key={recurringBasket.id} recurringBasket={recurringBasket} />
          ))}
        </ScrollScreen>
      )}
    </QueryView>
  );
}
