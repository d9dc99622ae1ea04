import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Chevron, ListRow } from '@/components/design-system';
import type { Order } from '@/services/api/generated';

import { disputeStatusAppearances } from './dispute-status-badge';

export function ReportProblemButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!order.allowedActions.includes('reportProblem')) return null;
  return (
    <Button
      variant="text"
      label={t('disputes.form.title')}
      onPress={() => navigation.navigate('ReportProblem', { orderId: order.id })}
    />
  );
}

export function OrderDisputeCard({ order: { id, disputeStatus } }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!disputeStatus) return null;
  const { icon, tone } = disputeStatusAppearances[disputeStatus];
  return (
    <Card onPress={() => navigation.navigate('Dispute', { orderId: id })}>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={t('disputes.title')}
        subtitle={t(`disputes.statuses.${disputeStatus}`)}
        accessory={<Chevron />}
      />
    </Card>
  );
}
