import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Chevron, ListRow } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { Payout } from '@/services/api/generated';

import { PayoutStatusBadge } from './payout-status-badge';

export function PayoutCard({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPayoutPeriod, formatPrice } = useFormatters();

  return (
    <Card onPress={() => navigation.navigate('PayoutDetail', { payoutId: payout.id })}>
      <ListRow
        icon="wallet-outline"
        title={formatPrice(payout.amountCents)}
        subtitle={formatPayoutPeriod(payout)}
        detail={t('payouts.orderCount', { count: payout.orderCount })}
        trailing={<PayoutStatusBadge status={payout.status} />}
        accessory={<Chevron />}
      />
    </Card>
  );
}
