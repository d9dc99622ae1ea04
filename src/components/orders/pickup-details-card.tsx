import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/design-system';
import { handoverModeIcons } from '@/components/farm/handover-mode-icons';
import { AddressMap } from '@/components/maps/address-map';
import { PartnerLinkRow } from '@/components/partners/partner-link-row';
import { AllergenRow } from '@/components/surplus/allergen-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { formatHandoverTitle } from '@/lib/farm-orders';
import type { Location, Order, TimeWindow } from '@/services/api/generated';

export function PickupDetailsCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { handover, isActive, location, surplus, window } = order;
  if (!window && !location) return null;
  return (
    <Card>
      {window && <TimeWindowRow window={window} hasCountdown={isActive} />}
      {handover && location && (
        <ListRow
          icon={handoverModeIcons[handover.mode]}
          title={formatHandoverTitle({ ...handover, location })}
          subtitle={handover.relayHours ?? handover.landmark}
          detail={handover.phoneNumber}
        />
      )}
      {location && <AddressRow location={location} isDelivery={handover?.mode === 'delivery'} />}
      {surplus && <AllergenRow allergens={surplus.allergens} />}
      <PartnerLinkRow partnerId={order.partnerId} title={t(`partnerProfile.open.${order.area}`)} />
    </Card>
  );
}

function TimeWindowRow({ window, hasCountdown }: { window: TimeWindow; hasCountdown: boolean }) {
  const { t } = useTranslation();
  const { formatDuration, formatTimeWindow } = useFormatters();
  const now = useNow().getTime();

  function getCountdownLabel(): string {
    const msUntilStart = Date.parse(window.start) - now;
    const msUntilEnd = Date.parse(window.end) - now;
    if (msUntilStart > 0)
      return t('orders.window.upcoming', { duration: formatDuration(msUntilStart) });
    if (msUntilEnd > 0) return t('orders.window.open', { duration: formatDuration(msUntilEnd) });
    return t('orders.window.ended');
  }

  return (
    <ListRow
      icon="time-outline"
      title={formatTimeWindow(window)}
      subtitle={hasCountdown ? getCountdownLabel() : undefined}
    />
  );
}

/** A delivery address has no coordinates of its own, hence no distance and no map. */
function AddressRow({ location, isDelivery }: { location: Location; isDelivery: boolean }) {
  if (isDelivery) return <ListRow icon="location-outline" title={location.address} />;
  return <AddressMap location={location} />;
}
