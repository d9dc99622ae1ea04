import {
  StackActions,
  useFocusEffect,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback } from 'react';

import { QueryView } from '@/components/common/query-view';
import { ScrollScreen, Skeleton, SkeletonGroup } from '@/components/design-system';
import { CheckoutForm } from '@/components/surplus/checkout-form';
import { EndedHoldState } from '@/components/surplus/ended-hold-state';
import { useOrder } from '@/hooks/orders/use-order';

export function CheckoutScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const { orderId } = route.params;
  const navigation = useNavigation();
  const query = useOrder(orderId);
  const isPaid = query.data?.paidAt !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (isPaid) navigation.dispatch(StackActions.popTo('OrderDetail', { orderId }));
    }, [isPaid, navigation, orderId]),
  );

  if (isPaid) return <CheckoutSkeleton />;
  return (
    <QueryView query={query} skeleton={<CheckoutSkeleton />}>
      {(order) =>
        order.isActive ? <CheckoutForm order={order} /> : <EndedHoldState order={order} />
      }
    </QueryView>
  );
}

function CheckoutSkeleton() {
  return (
    <ScrollScreen>
      <SkeletonGroup>
        <Skeleton height={44} />
        <Skeleton height={98} />
        <Skeleton height={120} />
        <Skeleton width="40%" />
        <Skeleton height={48} />
      </SkeletonGroup>
    </ScrollScreen>
  );
}
