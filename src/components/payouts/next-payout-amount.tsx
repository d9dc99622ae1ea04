import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { PayoutSummary } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

export function NextPayoutAmount({ summary }: { summary: PayoutSummary }) {
  const { t } = useTranslation();
  const { formatPayoutDay, formatPrice } = useFormatters();
  const isSuspended = useCurrentUser()?.partner?.status === 'suspended';

  return (
    <View accessible>
      <Text variant="caption" color="secondaryText">
        {isSuspended
          ? t('payouts.summary.paused')
          : t('payouts.summary.next', { day: formatPayoutDay(summary.nextPayoutAt) })}
      </Text>
      <Text variant="amount">{formatPrice(summary.nextAmountCents)}</Text>
    </View>
  );
}
