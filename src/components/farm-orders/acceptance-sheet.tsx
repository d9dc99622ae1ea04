import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/design-system';
import { useHandoverProposal } from '@/hooks/farm-orders/use-farm-order-queries';
import type { FarmOrder } from '@/lib/farm-orders';
import type { HandoverOffer } from '@/services/api/generated';
import { queueOrderChange } from '@/stores/outbox-store';

import { useOfferRowContent } from './handover-rows';

type AcceptanceSheetProps = { order: FarmOrder; onClose: () => void };

/** Accepts the requested quantities with the prefilled windows. It is open while it is mounted. */
export function AcceptanceSheet({ order, onClose }: AcceptanceSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const proposalQuery = useHandoverProposal(order.id);
  const proposedOffers = proposalQuery.data ?? [];

  function acceptRequest() {
    const lines = order.farm.lines.map(({ productId, requestedThousandths }) => ({
      productId,
      quantityThousandths: requestedThousandths,
    }));
    const offers = proposedOffers.map(({ optionId, window }) => ({ optionId, window }));
    queueOrderChange(order, { kind: 'farmAnswer', answer: { lines, offers } });
  }

  function openAnswerForm() {
    onClose();
    navigation.navigate('FarmAnswer', { orderId: order.id });
  }

  function openHandoverSettings() {
    onClose();
    navigation.navigate('HandoverSettings');
  }

  const footer = proposedOffers.length > 0 && (
    <>
      <Button label={t('farmOrders.acceptance.confirm')} onPress={acceptRequest} />
      <Button
        variant="outline"
        label={t('farmOrders.acceptance.editWindows')}
        onPress={openAnswerForm}
      />
    </>
  );

  return (
    <Sheet isOpen title={t('farmOrders.acceptance.title')} footer={footer} onClose={onClose}>
      <QueryView query={proposalQuery} skeleton={<ProposalSkeleton />}>
        {(offers) => <ProposedOffers offers={offers} customerName={order.customerName} />}
      </QueryView>
      {proposalQuery.data?.length === 0 && (
        <Button
          label={t('farmCatalog.listing.handoverOption.action')}
          onPress={openHandoverSettings}
        />
      )}
    </Sheet>
  );
}

function ProposedOffers(props: { offers: HandoverOffer[]; customerName: string }) {
  const { t } = useTranslation();
  const getRowContent = useOfferRowContent();

  if (props.offers.length === 0) {
    return <Notice tone="warning" message={t('farmOrders.acceptance.noOption')} />;
  }
  return (
    <>
      <Text color="secondaryText">
        {t('farmOrders.acceptance.message', { name: props.customerName })}
      </Text>
      <RowGroup>
        {props.offers.map((offer) => (
          <ListRow key={offer.optionId} {...getRowContent(offer)} />
        ))}
      </RowGroup>
    </>
  );
}

function ProposalSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="80%" />
      <Skeleton height={132} />
      <Skeleton height={52} />
    </SkeletonGroup>
  );
}
