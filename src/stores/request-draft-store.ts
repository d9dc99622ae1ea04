import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { DraftLine } from '@/lib/request-draft';
import type { Product } from '@/services/api/generated';

type RequestDraft = {
  /** Changes with the lines, so that sending the same draft twice creates one order. */
  clientId: string;
  lines: DraftLine[];
};

type RequestDrafts = { draftsByFarmId: Record<string, RequestDraft | undefined> };

export const useRequestDraftStore = create<RequestDrafts>()(
  persist(() => ({ draftsByFarmId: {} }), {
    name: 'request-drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function updateDraftLines(farmId: string, getLines: (lines: DraftLine[]) => DraftLine[]): void {
  useRequestDraftStore.setState(({ draftsByFarmId }) => {
    const lines = getLines(draftsByFarmId[farmId]?.lines ?? []);
    const draft = lines.length > 0 ? { clientId: randomUUID(), lines } : undefined;
    return { draftsByFarmId: { ...draftsByFarmId, [farmId]: draft } };
  });
}

/** A quantity of zero removes the product from the draft. */
export function setDraftQuantity(farmId: string, product: Product, quantityThousandths: number) {
  const { id: productId, name, unit } = product;
  updateDraftLines(farmId, (lines) => {
    const otherLines = lines.filter((line) => line.productId !== productId);
    if (quantityThousandths === 0) return otherLines;
    return [...otherLines, { productId, name, unit, quantityThousandths }];
  });
}

/** Each of `addedLines` replaces the draft's line of the same product. */
export function addDraftLines(farmId: string, addedLines: DraftLine[]): void {
  const productIds = addedLines.map((line) => line.productId);
  updateDraftLines(farmId, (lines) => [
    ...lines.filter((line) => !productIds.includes(line.productId)),
    ...addedLines,
  ]);
}

export function removeDraftLines(farmId: string, removedLines: DraftLine[]): void {
  updateDraftLines(farmId, (lines) => lines.filter((line) => !removedLines.includes(line)));
}

export function clearRequestDraft(farmId: string): void {
  updateDraftLines(farmId, () => []);
}
