import { getMunicipality } from '@/constants/municipalities';
import type { Location, OrderHandover } from '@/services/api/generated';

type Address = Pick<Location, 'address' | 'municipalityCode'>;

/** Returns "8 rue Lalouette, Cayenne". */
export function formatAddress({ address, municipalityCode }: Address): string {
  return `${address}, ${getMunicipality(municipalityCode).name}`;
}

/** Starts with the name of the relay point, if `handover` has one. */
export function formatPickupAddress(
  location: Address,
  handover: OrderHandover | undefined,
): string {
  return [handover?.relayName, formatAddress(location)].filter(Boolean).join(', ');
}
