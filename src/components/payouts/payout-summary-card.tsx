import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, ListRow, Skeleton, SkeletonGroup, Text } from '@/components/design-system';
import { usePayoutSummary } from '@/hooks/payouts/use-payouts';
import { useFormatters } from '@/hooks/use-formatters';

import { NextPayoutAmount } from './next-payout-amount';
import { WeekChart } from './week-chart';

/** The chart wraps below the amount when it would leave it narrower than this, at 100 % text. */
const MIN_AMOUNT_WIDTH = 124;

/** The dashboard's card, which opens the list of payouts. */
export function PayoutSummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { data: summary, isLoading, refetch } = usePayoutSummary();

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={96} />
      </SkeletonGroup>
    );
  }
  if (!summary) {
    return (
      <Card>
        <ListRow
          icon="refresh-outline"
          iconTone="neutral"
          title={t('payouts.summary.unavailable')}
          subtitle={t('common.retry')}
          onPress={() => void refetch()}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Payouts')}>
      <View style={[styles.amount, { flexBasis: MIN_AMOUNT_WIDTH * fontScale }]}>
        <NextPayoutAmount summary={summary} />
        {summary.weekEarningsCents !== summary.nextAmountCents && (
          <Text variant="caption" color="secondaryText">
            {t('payouts.summary.weekAmount', { amount: formatPrice(summary.weekEarningsCents) })}
          </Text>
        )}
      </View>
      <View aria-hidden>
        <WeekChart summary={summary} size="small" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  amount: { flexGrow: 1, flexShrink: 1 },
});
