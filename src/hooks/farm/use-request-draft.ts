import { resolveDraftLines } from '@/lib/request-draft';
import type { Product } from '@/services/api/generated';
import { useRequestDraftStore } from '@/stores/request-draft-store';

/** The customer's draft for a farm, checked against the farm's current `products`. */
export function useRequestDraft(farmId: string, products: Product[]) {
  const draft = useRequestDraftStore((state) => state.draftsByFarmId[farmId]);
  return { clientId: draft?.clientId, ...resolveDraftLines(draft?.lines ?? [], products) };
}
