import type { StaticScreenProps } from '@react-navigation/native';

import { QueryView } from '@/components/common/query-view';
import { ListSkeleton } from '@/components/design-system';
import { AnswerForm } from '@/components/farm-orders/answer-form';
import { useHandoverProposal } from '@/hooks/farm-orders/use-farm-order-queries';
import { useOrder } from '@/hooks/orders/use-order';
import { hasFarmDetails } from '@/lib/farm-orders';

export function FarmAnswerScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const orderQuery = useOrder(route.params.orderId);
  const proposalQuery = useHandoverProposal(route.params.orderId);

  return (
    <QueryView query={proposalQuery} skeleton={<ListSkeleton />}>
      {(offers) => (
        <QueryView query={orderQuery} skeleton={<ListSkeleton />}>
          {(order) =>
            hasFarmDetails(order) && (
              <AnswerForm
                // The form has one entry for each option, so it restarts if the options change.
                key={offers.map((offer) => offer.optionId).join()}
                order={order}
                proposedOffers={offers}
              />
            )
          }
        </QueryView>
      )}
    </QueryView>
  );
}
