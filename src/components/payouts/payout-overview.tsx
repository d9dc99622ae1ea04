import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider, Notice, Text } from '@/components/design-system';
import { AmountLine } from '@/components/orders/quote-breakdown';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { PayoutSummary } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { NextPayoutAmount } from './next-payout-amount';
import { WeekChart } from './week-chart';

/** The next payout, the current week, and the reasons why money is held back. */
export function PayoutOverview({ summary }: { summary: PayoutSummary }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isSuspended = useCurrentUser()?.partner?.status === 'suspended';
  const { disputedCents, debtCents } = summary;

  return (
    <>
      <Card style={styles.card}>
        <NextPayoutAmount summary={summary} />
        <Divider />
        <AmountLine label={t('payouts.summary.week')} cents={summary.weekEarningsCents} />
        <WeekChart summary={summary} size="large" />
      </Card>
      {isSuspended && (
        <Notice tone="warning" icon="pause-circle-outline" message={t('payouts.notices.paused')} />
      )}
      {disputedCents > 0 && (
        <Notice
          icon="hourglass-outline"
          message={t('payouts.notices.disputed', { amount: formatPrice(disputedCents) })}
        />
      )}
      {debtCents > 0 && (
        <Notice
          icon="arrow-undo-outline"
          message={t('payouts.notices.debt', { amount: formatPrice(debtCents) })}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {t('payouts.schedule')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
