import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { Dispute } from '@/services/api/generated';

import { disputeStatusAppearances } from './dispute-status-badge';
import { DisputeStep } from './dispute-step';

type DisputeOutcomeProps = { dispute: Dispute; party: 'customer' | 'partner' };

/** Says what the decision means for the money of `party`, or what happens until there is one. */
export function DisputeOutcome({ dispute, party }: DisputeOutcomeProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormatters();
  const { status, decidedAt } = dispute;
  const { icon, tone } = disputeStatusAppearances[status];
  const message = t(`disputes.outcomes.${party}.${status}`, {
    amount: formatPrice(dispute.refundedCents),
  });

  if (!decidedAt) return <Notice tone="primary" message={message} />;
  return (
    <DisputeStep
      icon={icon}
      iconTone={tone}
      title={t('disputes.decision')}
      subtitle={formatDateTime(decidedAt)}
      text={dispute.decisionNote}
    >
      <Notice tone="primary" message={message} />
    </DisputeStep>
  );
}
