import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { shareIcon, shareText } from '@/components/sharing/share-text';
import { formatPickupMessage } from '@/lib/pickup-message';
import { useSavedOrder } from '@/stores/pickup-code-store';

/** Shares the saved code of an order with whoever collects it. It renders nothing without one. */
export function SendCodeButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const order = useSavedOrder(orderId);
  const message = order && formatPickupMessage(order);
  if (!message) return null;

  return (
    <Button
      variant="outline"
      icon={shareIcon}
      label={t('sharing.sendCode')}
      onPress={() => shareText(message)}
    />
  );
}
