import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Thumbnail } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { FarmOrderLine } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

type FarmOrderLinesProps = {
  lines: FarmOrderLine[];
  /** Leaves out the photos. */
  isCompact?: boolean;
};

export function FarmOrderLines({ lines, isCompact = false }: FarmOrderLinesProps) {
  return (
    <View style={styles.lines}>
      {lines.map((line) => (
        <LineRow key={line.productId} line={line} isCompact={isCompact} />
      ))}
    </View>
  );
}

function LineRow({ line, isCompact }: { line: FarmOrderLine; isCompact: boolean }) {
  const { t } = useTranslation();
  const { formatPrice, formatQuantity } = useFormatters();
  const { name, unit, requestedThousandths, acceptedThousandths = requestedThousandths } = line;
  const isReduced = acceptedThousandths < requestedThousandths;
  const requested = formatQuantity(requestedThousandths, unit);
  const accepted =
    acceptedThousandths === 0
      ? t('farmOrders.lines.unavailable')
      : formatQuantity(acceptedThousandths, unit);
  const spokenQuantity =
    isReduced && acceptedThousandths > 0
      ? t('farmOrders.lines.reduced', { accepted, requested })
      : accepted;
  const total = formatPrice(line.totalCents);

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${spokenQuantity}, ${total}`}
      style={styles.line}
    >
      {!isCompact && <Thumbnail uri={resolveServerUrl(line.photo.cardUrl)} size="small" />}
      <Text variant="small" color="secondaryText" style={styles.description}>
        {isCompact ? `${name} · ` : <Text variant="smallStrong">{`${name}\n`}</Text>}
        <Text variant="small" color="secondaryText" style={isReduced && styles.replaced}>
          {requested}
        </Text>
        {isReduced && <Text variant="smallStrong">{`  ${accepted}`}</Text>}
      </Text>
      <Text variant="smallStrong">{total}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
