import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, CodeInput, Notice, playHaptic, ScrollScreen } from '@/components/design-system';
import {
  getRejectionCode,
  PickupRejection,
  PickupSuccess,
} from '@/components/pickups/pickup-result';
import { ScannerPanel } from '@/components/pickups/scanner-panel';
import { usePickupValidation } from '@/hooks/pickups/use-pickup-validation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';

export function PickupsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const validation = usePickupValidation();
  const { code, status, order, error } = validation;
  const rejectionCode = getRejectionCode(error);
  const isPending = status === 'pending';

  useEffect(() => {
    // The keyboard would cover the result.
    if (status === 'pending') Keyboard.dismiss();
    if (status === 'success' || status === 'error') playHaptic(status);
  }, [status]);

  const footer = status !== 'idle' && (
    <Button
      label={t(`pickups.footerLabels.${status}`)}
      isLoading={isPending}
      onPress={validation.startNextPickup}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <ScannerPanel onScan={validation.handleScan} />
      <CodeInput
        label={t('pickups.codeLabel')}
        hint={offlineReason}
        value={code}
        autoComplete="off"
        readOnly={!isOnline || isPending || !!order}
        onChange={validation.changeCode}
        onComplete={validation.submitCode}
      />
      {order && <PickupSuccess order={order} />}
      {rejectionCode && <PickupRejection code={rejectionCode} />}
      {error && !rejectionCode && (
        <Notice tone="danger" message={getErrorMessage(error)}>
          <Button
            variant="outline"
            size="small"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => validation.submitCode(code)}
          />
        </Notice>
      )}
      {validation.hasInvalidScan && <Notice tone="warning" message={t('pickups.invalidScan')} />}
    </ScrollScreen>
  );
}
