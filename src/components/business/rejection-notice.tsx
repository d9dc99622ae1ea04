import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';

export function RejectionNotice({ reason }: { reason: string | undefined }) {
  const { t } = useTranslation();
  if (!reason) return null;

  return (
    <Notice
      tone="warning"
      title={t('business.status.reason')}
      message={reason}
      isAnnounced={false}
    />
  );
}
