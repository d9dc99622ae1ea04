import '@/dev/test-utilities/app-state';

import { createProduct } from '@/dev/test-utilities/fixtures/farms';

import { clearRequestDraft, setDraftQuantity, useRequestDraftStore } from './request-draft-store';
import { clearAccountData } from './store-lifecycle';

const getDraft = (farmId: string) => useRequestDraftStore.getState().draftsByFarmId[farmId];

it('keeps one draft per farm', () => {
  setDraftQuantity('farm-1', createProduct(), 500);
  setDraftQuantity('farm-2', createProduct({ id: 'product-2' }), 1500);

  clearRequestDraft('farm-1');

  expect(getDraft('farm-2')?.lines).toEqual([
    { productId: 'product-2', name: 'Aubergine', unit: 'kg', quantityThousandths: 1500 },
  ]);
});

it('gives an edited draft a new client ID', () => {
  setDraftQuantity('farm-1', createProduct(), 500);
  const firstClientId = getDraft('farm-1')?.clientId;

  setDraftQuantity('farm-1', createProduct(), 1000);

  expect(getDraft('farm-1')?.clientId).not.toBe(firstClientId);
});

it('discards a draft when its last quantity reaches zero', () => {
  setDraftQuantity('farm-1', createProduct(), 500);

  setDraftQuantity('farm-1', createProduct(), 0);

  expect(getDraft('farm-1')).toBeUndefined();
});

it('discards the drafts at sign-out', async () => {
  setDraftQuantity('farm-1', createProduct(), 500);

  await clearAccountData();

  expect(getDraft('farm-1')).toBeUndefined();
});
