import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, createThemedStyles, Divider, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Receipt, ReceiptLine } from '@/services/api/generated';

import { AmountLine, QuoteBreakdown } from './quote-breakdown';

export function ReceiptCard({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatDatePattern } = useFormatters();
  const { handoverMode } = receipt;

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <Text variant="caption" color="onPanel" selectable>
          {t('receipt.number', { number: receipt.number })}
        </Text>
        <Text role="heading" variant="subtitle" color="onPanel">
          {receipt.seller.name}
        </Text>
        <Text variant="small" color="onPanel">
          {t('receipt.paidAt', { date: formatDatePattern(receipt.paidAt, 'd MMMM yyyy, HH:mm') })}
        </Text>
      </View>
      <View style={styles.amounts}>
        {receipt.lines.map((line, index) => (
          <ItemLine key={index} line={line} />
        ))}
        <Divider />
        <QuoteBreakdown
          quote={receipt.quote}
          handoverLabel={handoverMode && t(`farm.handoverModes.${handoverMode}`)}
        />
        {receipt.refunds.map(({ amountCents, createdAt, isPending }, index) => (
          <AmountLine
            key={index}
            label={
              isPending
                ? t('receipt.refundPending')
                : t('receipt.refunded', { date: formatDate(createdAt) })
            }
            cents={-amountCents}
          />
        ))}
      </View>
    </Card>
  );
}

function ItemLine({ line }: { line: ReceiptLine }) {
  const styles = useStyles();
  const { formatPrice, formatQuantity, formatQuantityInput } = useFormatters();
  const quantity = line.unit
    ? formatQuantity(line.quantityThousandths, line.unit)
    : formatQuantityInput(line.quantityThousandths);

  return (
    <View accessible style={styles.line}>
      <View style={styles.item}>
        <Text variant="smallStrong">{line.name}</Text>
        <Text variant="caption" color="secondaryText">
          {`${quantity} × ${formatPrice(line.unitPriceCents)}`}
        </Text>
      </View>
      <Text variant="smallStrong">{formatPrice(line.totalCents)}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.xs, padding: spacing.lg, backgroundColor: colors.panel },
  amounts: { gap: spacing.md, padding: spacing.lg },
  line: { flexDirection: 'row', gap: spacing.md },
  item: { flex: 1 },
}));
