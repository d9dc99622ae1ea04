import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import {
  ListRow,
  RowGroup,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/design-system';
import { ReceiptCard } from '@/components/orders/receipt-card';
import { useReceipt } from '@/hooks/orders/use-receipt';
import { formatAddress } from '@/lib/addresses';
import type { Receipt } from '@/services/api/generated';

export function ReceiptScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const query = useReceipt(route.params.orderId);
  return (
    <QueryView query={query} skeleton={<ReceiptSkeleton />}>
      {(receipt) => (
        <ScrollScreen onRefresh={query.refetch}>
          <ReceiptCard receipt={receipt} />
          <ReceiptParties receipt={receipt} />
          <Text variant="caption" color="secondaryText" align="center">
            {receipt.legalLine}
          </Text>
        </ScrollScreen>
      )}
    </QueryView>
  );
}

function ReceiptParties({ receipt: { seller, customerName } }: { receipt: Receipt }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        title={t('receipt.soldBy', { name: seller.legalName })}
        subtitle={formatAddress(seller)}
        detail={`SIRET ${seller.siret}`}
      />
      <ListRow icon="person-outline" title={t('receipt.orderedBy', { name: customerName })} />
    </RowGroup>
  );
}

function ReceiptSkeleton() {
  return (
    <ScrollScreen>
      <SkeletonGroup>
        <Skeleton height={300} />
        <Skeleton height={140} />
      </SkeletonGroup>
    </ScrollScreen>
  );
}
