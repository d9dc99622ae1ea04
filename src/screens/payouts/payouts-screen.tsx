import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/paged-list';
import { QueryView } from '@/components/common/query-view';
import { Card, ListRow, SectionHeading } from '@/components/design-system';
import { PayoutCard } from '@/components/payouts/payout-card';
import { PayoutOverview } from '@/components/payouts/payout-overview';
import { PayoutSkeleton } from '@/components/payouts/payout-skeleton';
import { spacing } from '@/constants/theme';
import { invalidatePayouts, usePayouts, usePayoutSummary } from '@/hooks/payouts/use-payouts';

export function PayoutsScreen() {
  const { t } = useTranslation();
  const summaryQuery = usePayoutSummary();
  const payoutsQuery = usePayouts();

  return (
    <QueryView query={summaryQuery} skeleton={<PayoutSkeleton />}>
      {(summary) => (
        <PagedList
          query={payoutsQuery}
          skeleton={<PayoutSkeleton />}
          onRefresh={invalidatePayouts}
          renderItem={({ item }) => <PayoutCard payout={item} />}
          ListHeaderComponent={
            <View style={styles.header}>
              <PayoutOverview summary={summary} />
              <SectionHeading title={t('payouts.history')} />
            </View>
          }
          ListEmptyComponent={
            <Card>
              <ListRow
                icon="wallet-outline"
                title={t('payouts.empty.title')}
                subtitle={t('payouts.empty.message')}
              />
            </Card>
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
