import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { useNow } from '@/hooks/use-now';
import { formatCountdown } from '@/lib/durations';

const COUNTDOWN_INTERVAL_MS = 1000;

type ResendCodeButtonProps = { resendAt: string; isLoading?: boolean; onPress: () => void };

export function ResendCodeButton({ resendAt, isLoading, onPress }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const remainingMs = Date.parse(resendAt) - useNow(COUNTDOWN_INTERVAL_MS).getTime();
  const isWaiting = remainingMs > 0;
  return (
    <Button
      variant="text"
      label={
        isWaiting
          ? t('verification.resendIn', { countdown: formatCountdown(remainingMs) })
          : t('verification.resend')
      }
      disabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
