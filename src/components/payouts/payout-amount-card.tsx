import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text } from '@/components/design-system';
import { AmountLine } from '@/components/orders/quote-breakdown';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Payout } from '@/services/api/generated';

import { PayoutStatusBadge } from './payout-status-badge';

export function PayoutAmountCard({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { formatPayoutPeriod } = useFormatters();

  return (
    <Card style={styles.card}>
      <View style={styles.statusLine}>
        <Text selectable variant="caption" color="secondaryText">
          {t('payouts.detail.reference', { reference: payout.reference })}
        </Text>
        <PayoutStatusBadge status={payout.status} />
      </View>
      <Text role="heading" variant="subtitle" style={styles.period}>
        {formatPayoutPeriod(payout)}
      </Text>
      <AmountLine
        label={t('payouts.orderCount', { count: payout.orderCount })}
        cents={payout.saleCents}
      />
      {payout.refundCents > 0 && (
        <AmountLine label={t('payouts.detail.refunds')} cents={-payout.refundCents} />
      )}
      <Divider />
      <AmountLine label={t('payouts.detail.total')} cents={payout.amountCents} isTotal />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  period: { marginBottom: spacing.xs },
});
