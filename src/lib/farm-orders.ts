import { getMunicipality } from '@/constants/municipalities';
import type { FarmOrderDetails, HandoverOffer, Order } from '@/services/api/generated';

import { i18n } from './i18n';

export type FarmOrder = Order & { farm: FarmOrderDetails };

/** False for the saved summary of a farm order, which holds no lines. */
export function hasFarmDetails(order: Order | undefined): order is FarmOrder {
  return order?.farm !== undefined;
}

/** A handed-over order stays active only while it waits at a relay point. */
export function isAtRelayPoint({ status, isActive }: Order): boolean {
  return status === 'handedOver' && isActive;
}

/** Returns "À la ferme", the name of the relay point, or "Livraison à Cayenne". */
export function formatHandoverTitle({
  mode,
  relayName,
  location,
}: Pick<HandoverOffer, 'mode' | 'relayName' | 'location'>): string {
  if (mode !== 'delivery') return relayName ?? i18n.t(`farm.handoverModes.${mode}`);
  const municipality = getMunicipality(location.municipalityCode).name;
  return i18n.t('farmOrders.handover.delivery', { municipality });
}

/** Returns "8 rue Lalouette, Cayenne". */
export function formatAddress({ address, municipalityCode }: HandoverOffer['location']): string {
  return `${address}, ${getMunicipality(municipalityCode).name}`;
}
