import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, ListRow, showToast, Text } from '@/components/design-system';
import { handoverModeIcons } from '@/components/farm/handover-mode-icons';
import { useFormatters } from '@/hooks/use-formatters';
import { formatAddress } from '@/lib/addresses';
import { formatHandoverTitle } from '@/lib/farm-orders';
import type { HandoverOffer, Order } from '@/services/api/generated';

/** Returns the function that describes an offer in a list row. */
export function useOfferRowContent() {
  const { formatPrice, formatHandoverWindow } = useFormatters();
  return (offer: HandoverOffer) => ({
    icon: handoverModeIcons[offer.mode],
    title: formatHandoverTitle(offer),
    subtitle: formatHandoverWindow(offer.window),
    trailing: <Text variant="smallStrong">{formatPrice(offer.feeCents)}</Text>,
  });
}

/** Where and when the order is handed over. It renders nothing until the customer has chosen. */
export function ChosenHandoverRow({ order: { handover, location, window } }: { order: Order }) {
  const { formatTimeWindow } = useFormatters();
  if (!handover || !location || !window) return null;
  return (
    <ListRow
      icon={handoverModeIcons[handover.mode]}
      title={formatHandoverTitle({ ...handover, location })}
      subtitle={formatTimeWindow(window)}
      detail={formatAddress(location)}
    />
  );
}

/** How the farmer reaches the customer of a delivery. It renders nothing for another mode. */
export function DeliveryContactRow({ order: { handover } }: { order: Order }) {
  const { t } = useTranslation();
  if (!handover?.phoneNumber) return null;
  const callUrl = `tel:${handover.phoneNumber.replace(/\s/g, '')}`;
  const callCustomer = () =>
    Linking.openURL(callUrl).catch(() =>
      showToast(t('farmOrders.handover.callFailed'), { tone: 'danger' }),
    );
  return (
    <ListRow
      icon="flag-outline"
      title={handover.phoneNumber}
      subtitle={handover.landmark}
      trailing={
        <Button
          variant="outline"
          size="small"
          icon="call-outline"
          label={t('farmOrders.handover.call')}
          onPress={callCustomer}
        />
      }
    />
  );
}
