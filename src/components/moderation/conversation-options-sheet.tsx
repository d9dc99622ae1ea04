import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Sheet } from '@/components/design-system';
import { ConfirmationStep } from '@/components/pro/confirmation-step';
import { useCloseGuard } from '@/components/pro/use-close-guard';
import { useBlockCorrespondent } from '@/hooks/moderation/use-blocks';
import { useFormatters } from '@/hooks/use-formatters';
import type { Conversation, Message } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { ReportSteps, type ReportCandidate } from './report-steps';
import { UnblockButton } from './unblock-button';

type Step = 'menu' | 'report' | 'block';

type SheetProps = { conversation: Conversation; messages: Message[]; onClose: () => void };

/** Reports a message or blocks the correspondent. It is open while it is mounted. */
export function ConversationOptionsSheet({ conversation, messages, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>('menu');
  const { sheetProps, onDirtyChange } = useCloseGuard(onClose);
  const candidates = useReportCandidates(conversation, messages);
  const blocking = useBlockCorrespondent(conversation.id);
  const { name } = conversation.correspondent;
  const titles = {
    menu: name,
    report: t('moderation.report.titles.message'),
    block: t('moderation.block.title', { name }),
  };

  return (
    <Sheet isOpen title={titles[step]} {...sheetProps}>
      {step === 'menu' && (
        <Menu conversation={conversation} canReport={candidates.length > 0} onSelect={setStep} />
      )}
      {step === 'report' && (
        <ReportSteps
          target={{ type: 'message', candidates }}
          onSent={onClose}
          onBack={sheetProps.onClose}
          onDirtyChange={onDirtyChange}
        />
      )}
      {step === 'block' && (
        <ConfirmationStep
          message={t('moderation.block.message')}
          confirmLabel={t('moderation.block.action')}
          isDestructive
          mutation={blocking}
          onConfirm={() => blocking.mutate(undefined, { onSuccess: onClose })}
          onBack={() => setStep('menu')}
        />
      )}
    </Sheet>
  );
}

/** The correspondent's loaded texts, newest first. */
function useReportCandidates(conversation: Conversation, messages: Message[]): ReportCandidate[] {
  const { formatDateTime } = useFormatters();
  const userId = useCurrentUser()?.id;
  return messages
    .filter(({ kind, senderId }) => kind === 'text' && senderId !== userId)
    .filter(({ sequence }) => !conversation.removedSequences.includes(sequence))
    .map(({ id, body, sentAt }) => ({ id, title: body, subtitle: formatDateTime(sentAt) }))
    .reverse();
}

type MenuProps = { conversation: Conversation; canReport: boolean; onSelect: (step: Step) => void };

function Menu({ conversation, canReport, onSelect }: MenuProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {canReport && (
        <ListRow
          icon="flag-outline"
          title={t('moderation.report.titles.message')}
          subtitle={t('moderation.conversation.reportHint')}
          onPress={() => onSelect('report')}
        />
      )}
      {conversation.blockedAt ? (
        <ListRow
          icon="ban-outline"
          title={t('moderation.block.status')}
          trailing={<UnblockButton conversation={conversation} />}
        />
      ) : (
        <ListRow
          icon="ban-outline"
          iconTone="danger"
          title={t('moderation.block.action')}
          subtitle={t('moderation.block.hint')}
          onPress={() => onSelect('block')}
        />
      )}
    </RowGroup>
  );
}
