import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { BasketForm } from '@/components/basket-form/basket-form';
import { QueryView } from '@/components/common/query-view';
import { Skeleton, SkeletonGroup } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useShopBasket } from '@/hooks/shop/use-shop-queries';

type BasketScreenProps = StaticScreenProps<{ basketId: string }>;

export function NewBasketScreen() {
  return <BasketForm />;
}

export function EditBasketScreen({ route }: BasketScreenProps) {
  const query = useShopBasket(route.params.basketId);
  return (
    <QueryView query={query} skeleton={<FormSkeleton />}>
      {(basket) => <BasketForm key={basket.id} basket={basket} />}
    </QueryView>
  );
}

export function CopyBasketScreen({ route }: BasketScreenProps) {
  const query = useShopBasket(route.params.basketId);
  return (
    <QueryView query={query} skeleton={<FormSkeleton />}>
      {(basket) => <BasketForm key={basket.id} template={basket} />}
    </QueryView>
  );
}

function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={200} />
      <Skeleton width="30%" />
      <Skeleton height={48} />
      <Skeleton width="60%" />
      <Skeleton height={48} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
});
