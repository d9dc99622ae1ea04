import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/paged-list';
import { EmptyState } from '@/components/design-system';
import { DisputeCard } from '@/components/disputes/dispute-card';
import { useReceivedDisputes } from '@/hooks/disputes/use-disputes';

export function ReceivedDisputesScreen() {
  const { t } = useTranslation();
  const query = useReceivedDisputes();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <DisputeCard dispute={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('disputes.received.emptyTitle')}
          message={t('disputes.received.emptyMessage')}
        />
      }
    />
  );
}
