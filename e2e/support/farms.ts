import {
  createProduct,
  saveHandoverOption,
  type HandoverOptionInput,
  type Location,
  type Product,
  type ProductInput,
} from '@/services/api/generated';

import { createPartner, type PartnerSession } from './accounts';
import { devApi } from './dev-server';

const SATURDAY_MORNING = { weekday: 6, startMinute: 8 * 60, endMinute: 12 * 60 };

/** By default farm pickup, on Saturdays from 08:00 to 12:00. */
export async function offerHandover(
  farm: PartnerSession,
  overrides: Partial<HandoverOptionInput> = {},
): Promise<void> {
  await saveHandoverOption({
    auth: farm.token,
    body: { mode: 'farm', weeklyWindows: [SATURDAY_MORNING], ...overrides },
  });
}

/** Creates a farm in Roura that offers farm pickup, and has no product. */
export async function createFarm(
  overrides: Partial<Location> & { name?: string } = {},
): Promise<PartnerSession> {
  const farm = await createPartner('farm', {
    name: 'Les Jardins de Cacao',
    address: 'Bourg de Cacao',
    municipalityCode: '97310',
    latitude: 4.5747,
    longitude: -52.4683,
    ...overrides,
  });
  await offerHandover(farm);
  return farm;
}

/** By default aubergines at 3.60 € a kilogram. */
export async function addProduct(
  farm: PartnerSession,
  overrides: Partial<ProductInput> = {},
): Promise<Product> {
  const { data: product } = await createProduct({
    auth: farm.token,
    body: {
      name: 'Aubergine',
      unit: 'kg',
      unitPriceCents: 360,
      photoId: farm.photoId,
      isAvailable: true,
      ...overrides,
    },
  });
  return product;
}

/** Returns the ID of a new relay point: by default "Relais du Marché" in Cayenne, at 2 €. */
export async function createRelayPoint(
  overrides: Partial<Location> & { name?: string; feeCents?: number; isApproved?: boolean } = {},
): Promise<string> {
  const { data: relayPoint } = await devApi.post<{ id: string }>('/relay-points', overrides);
  return relayPoint.id;
}
