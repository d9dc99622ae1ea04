import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Quote } from '@/services/api/generated';

type QuoteBreakdownProps = {
  /** A missing amount shows as a dash. */
  quote: Partial<Quote> | undefined;
  subtotalLabel?: string;
  /** Adds the line of the handover fee, also when that fee is zero. */
  handoverLabel?: string;
};

export function QuoteBreakdown({ quote, subtotalLabel, handoverLabel }: QuoteBreakdownProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.lines}>
      <AmountLine
        label={subtotalLabel ?? t('orders.quote.subtotal')}
        cents={quote?.subtotalCents}
      />
      {!!handoverLabel && <AmountLine label={handoverLabel} cents={quote?.handoverFeeCents} />}
      <AmountLine label={t('orders.quote.serviceFee')} cents={quote?.serviceFeeCents} />
      <Divider />
      <AmountLine label={t('orders.quote.total')} cents={quote?.totalCents} isTotal />
    </View>
  );
}

type AmountLineProps = { label: string; cents: number | undefined; isTotal?: boolean };

export function AmountLine({ label, cents, isTotal }: AmountLineProps) {
  const { formatPrice } = useFormatters();
  const amount = cents === undefined ? '–' : formatPrice(cents);
  return (
    <View accessible role="group" aria-label={`${label}, ${amount}`} style={styles.line}>
      <Text
        variant={isTotal ? 'heading' : 'small'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'amount' : 'smallStrong'}>{amount}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
