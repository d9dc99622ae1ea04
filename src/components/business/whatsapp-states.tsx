import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  ListRow,
  Notice,
  useAnnouncement,
} from '@/components/design-system';
import { useCreateWhatsAppCode, useDeleteWhatsAppLink } from '@/hooks/business/use-whatsapp-link';
import { useNow } from '@/hooks/use-now';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';
import type { WhatsAppLink } from '@/services/api/generated';

import { WhatsAppCodeView } from './whatsapp-code-view';

export function UnlinkedState({ pendingCode }: Pick<WhatsAppLink, 'pendingCode'>) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const now = useNow(1000);
  const codeCreation = useCreateWhatsAppCode();
  const remainingMs = pendingCode ? Date.parse(pendingCode.expiresAt) - now.getTime() : 0;
  if (pendingCode && remainingMs > 0) {
    return <WhatsAppCodeView pendingCode={pendingCode} remainingMs={remainingMs} />;
  }
  const state = pendingCode ? 'expired' : 'unlinked';

  return (
    <EmptyState
      icon={pendingCode ? 'timer-outline' : 'logo-whatsapp'}
      tone={pendingCode ? 'warning' : 'primary'}
      title={t(`whatsApp.${state}.title`)}
      message={t(`whatsApp.${state}.message`)}
    >
      {codeCreation.error && <Notice tone="danger" message={getErrorMessage(codeCreation.error)} />}
      <Button
        label={t(`whatsApp.${state}.action`)}
        isLoading={codeCreation.isPending}
        disabledReason={offlineReason}
        onPress={() => codeCreation.mutate()}
      />
    </EmptyState>
  );
}

export function LinkedState({ phoneNumber }: Pick<WhatsAppLink, 'phoneNumber'>) {
  const { t } = useTranslation();
  const deletion = useDeleteWhatsAppLink();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAnnouncement(t('whatsApp.linked.title'));

  return (
    <EmptyState
      icon="checkmark-circle"
      tone="success"
      title={t('whatsApp.linked.title')}
      message={t('whatsApp.linked.message')}
    >
      <Card>
        <ListRow icon="logo-whatsapp" title={phoneNumber ?? t('whatsApp.linked.hiddenNumber')} />
      </Card>
      <Button
        variant="outline"
        label={t('whatsApp.unlink.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('whatsApp.unlink.title')}
        message={t('whatsApp.unlink.message')}
        confirmLabel={t('whatsApp.unlink.confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsSheetOpen(false)}
      />
    </EmptyState>
  );
}
