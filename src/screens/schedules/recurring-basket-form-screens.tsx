import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import {
  CatalogFormSkeleton,
  MissingItemState,
} from '@/components/farm-catalog/catalog-form-states';
import { RecurringBasketForm } from '@/components/recurring/recurring-basket-form';
import { useRecurringBasket } from '@/hooks/schedules/use-recurring-baskets';

export function NewRecurringBasketScreen() {
  return <RecurringBasketForm />;
}

export function EditRecurringBasketScreen({
  route,
}: StaticScreenProps<{ recurringBasketId: string }>) {
  const { t } = useTranslation();
  const query = useRecurringBasket(route.params.recurringBasketId);
  return (
    <QueryView query={query} skeleton={<CatalogFormSkeleton />}>
      {(recurringBasket) =>
        recurringBasket ? (
          <RecurringBasketForm key={recurringBasket.id} recurringBasket={recurringBasket} />
        ) : (
          <MissingItemState title={t('recurring.missing')} />
        )
      }
    </QueryView>
  );
}
