import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmIdentitySheet } from '@/components/account/confirm-identity-sheet';
import { QueryView } from '@/components/common/query-view';
import {
  Button,
  Card,
  ListSkeleton,
  Notice,
  ScrollScreen,
  showToast,
} from '@/components/design-system';
import { DataExportRow } from '@/components/privacy/data-export-row';
import { DeletionBlockers, DeletionConsequences } from '@/components/privacy/deletion-details';
import { useDeleteAccount, useDeletionBlockers } from '@/hooks/account/use-privacy';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';
import type { IdentityProof } from '@/services/api/generated';

export function DeleteAccountScreen() {
  const query = useDeletionBlockers();

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(blockers) => (
        <ScrollScreen
          onRefresh={query.refetch}
          footer={<DeletionFooter isBlocked={blockers.length > 0} />}
        >
          {blockers.length > 0 ? (
            <DeletionBlockers blockers={blockers} />
          ) : (
            <DeletionConsequences />
          )}
          <Card>
            <DataExportRow />
          </Card>
        </ScrollScreen>
      )}
    </QueryView>
  );
}

function DeletionFooter({ isBlocked }: { isBlocked: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const offlineReason = useOfflineReason();

  async function deleteAccount(proof: IdentityProof) {
    await deletion.mutateAsync(proof);
    showToast(t('privacy.deletion.done'));
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('privacy.deletion.title')}
        disabledReason={isBlocked ? t('privacy.blocked.disabledReason') : offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmIdentitySheet
          message={t('privacy.deletion.confirmation')}
          confirmLabel={t('privacy.deletion.confirm')}
          isDestructive
          onConfirm={deleteAccount}
          onError={(error) => setErrorMessage(getErrorMessage(error))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
