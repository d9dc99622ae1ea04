import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Sheet, showToast } from '@/components/design-system';
import { replySchema } from '@/lib/feedback-schemas';
import type { ReplyInput } from '@/services/api/generated';

import { ConfirmationStep } from './confirmation-step';
import { useCloseGuard } from './use-close-guard';

type ReplySheetProps = {
  customerName: string;
  /** Says who will read the reply. */
  message: string;
  mutation: UseMutationResult<unknown, Error, ReplyInput>;
  onClose: () => void;
};

/** Takes a partner's reply to a dispute or a review. It is open while it is mounted. */
export function ReplySheet({ customerName, message, mutation, onClose }: ReplySheetProps) {
  const { t } = useTranslation();
  const { sheetProps, onDirtyChange } = useCloseGuard(onClose);
  const form = useForm({ resolver: zodResolver(replySchema), defaultValues: { body: '' } });
  const { isDirty } = form.formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function confirmReply() {
    showToast(t('pro.reply.sent'));
    onClose();
  }

  return (
    <Sheet isOpen title={t('pro.reply.title', { name: customerName })} {...sheetProps}>
      <ConfirmationStep
        message={message}
        confirmLabel={t('pro.reply.send')}
        mutation={mutation}
        onConfirm={form.handleSubmit((reply) =>
          mutation.mutate(reply, { onSuccess: confirmReply }),
        )}
        onBack={sheetProps.onClose}
      >
        <FormTextField control={form.control} name="body" label={t('pro.reply.label')} multiline />
      </ConfirmationStep>
    </Sheet>
  );
}
