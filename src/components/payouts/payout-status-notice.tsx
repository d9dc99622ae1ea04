import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Notice } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { Payout } from '@/services/api/generated';

/** Says where the money is, and what the partner can do after a failure. */
export function PayoutStatusNotice({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { status, failureReason, maskedIban } = payout;

  return (
    <Card>
      <ListRow
        icon="business-outline"
        title={t(`payouts.transfer.${status}.title`, { date: formatDate(payout.statusChangedAt) })}
        subtitle={maskedIban && t('payouts.transfer.account', { maskedIban })}
        detail={t(`payouts.transfer.${status}.message`)}
      />
      {!!failureReason && (
        <>
          <Notice tone="danger" message={failureReason} />
          <Button
            variant="outline"
            label={t('payouts.transfer.checkBankAccount')}
            onPress={() => navigation.navigate('BankAccount')}
          />
        </>
      )}
    </Card>
  );
}
