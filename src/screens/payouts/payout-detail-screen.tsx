import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/paged-list';
import { QueryView } from '@/components/common/query-view';
import { SectionHeading } from '@/components/design-system';
import { PayoutAmountCard } from '@/components/payouts/payout-amount-card';
import { PayoutItemCard } from '@/components/payouts/payout-item-card';
import { PayoutSkeleton } from '@/components/payouts/payout-skeleton';
import { PayoutStatusNotice } from '@/components/payouts/payout-status-notice';
import { StatementFooter } from '@/components/payouts/statement-footer';
import { spacing } from '@/constants/theme';
import { invalidatePayouts, usePayout, usePayoutItems } from '@/hooks/payouts/use-payouts';

export function PayoutDetailScreen({ route }: StaticScreenProps<{ payoutId: string }>) {
  const { t } = useTranslation();
  const payoutQuery = usePayout(route.params.payoutId);
  const itemsQuery = usePayoutItems(route.params.payoutId);

  return (
    <QueryView query={payoutQuery} skeleton={<PayoutSkeleton />}>
      {(payout) => (
        <View style={styles.fill}>
          <View style={styles.fill}>
            <PagedList
              query={itemsQuery}
              // No row is focusable, so a keyboard scrolls the list itself.
              tabIndex={0}
              skeleton={<PayoutSkeleton />}
              onRefresh={invalidatePayouts}
              renderItem={({ item }) => <PayoutItemCard item={item} />}
              ListHeaderComponent={
                <View style={styles.header}>
                  <PayoutAmountCard payout={payout} />
                  <PayoutStatusNotice payout={payout} />
                  <SectionHeading title={t('payouts.items.title')} />
                </View>
              }
            />
          </View>
          <StatementFooter payoutId={payout.id} />
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
