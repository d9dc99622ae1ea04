import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/design-system';
import { useCloseGuard } from '@/components/pro/use-close-guard';
import { useRequireAccount } from '@/hooks/account/use-require-account';
import { useCurrentUser } from '@/stores/session-store';

import { ReportSteps, type ReportSubject } from './report-steps';

type ReportButtonProps = {
  target: ReportSubject;
  /** The partner that published the content. Its owner sees no button. */
  partnerId?: string;
  /** Shortens the visible label, for a button that each row of a list repeats. */
  isCompact?: boolean;
};

export function ReportButton({ target, partnerId, isCompact }: ReportButtonProps) {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const ownPartnerId = useCurrentUser()?.partner?.id;
  const [isOpen, setIsOpen] = useState(false);
  if (partnerId && partnerId === ownPartnerId) return null;

  const title = t(`moderation.report.titles.${target.type}`);
  return (
    <>
      <Button
        variant="text"
        icon="flag-outline"
        aria-label={title}
        label={isCompact ? t('moderation.report.short') : title}
        onPress={() => requireAccount(() => setIsOpen(true))}
      />
      {isOpen && <ReportSheet title={title} target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}

type ReportSheetProps = { title: string; target: ReportSubject; onClose: () => void };

function ReportSheet({ title, target, onClose }: ReportSheetProps) {
  const { sheetProps, onDirtyChange } = useCloseGuard(onClose);
  return (
    <Sheet isOpen title={title} {...sheetProps}>
      <ReportSteps
        target={target}
        onSent={onClose}
        onBack={sheetProps.onClose}
        onDirtyChange={onDirtyChange}
      />
    </Sheet>
  );
}
