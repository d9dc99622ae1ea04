import { setUpAppState } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import {
  createFinishedOrder,
  createHeldOrder,
  createPaidOrder,
} from '@/dev/test-utilities/fixtures/orders';

import { replacePickupCodes, updatePickupCode, usePickupCodeStore } from './pickup-code-store';
import { expireSession } from './session-store';
import { clearAccountData, startSession } from './store-lifecycle';

const getSavedCodes = () => usePickupCodeStore.getState().orders.map((order) => order.pickupCode);

beforeEach(() => {
  setUpAppState({ user: createUser() });
  replacePickupCodes([createPaidOrder(), createHeldOrder({ id: 'order-2' })]);
});

it('saves only the orders that have a code', () => {
  expect(getSavedCodes()).toEqual(['482913']);
});

it('removes the code of a finished order', () => {
  updatePickupCode(createFinishedOrder());

  expect(getSavedCodes()).toEqual([]);
});

it('keeps the codes when the session expires', () => {
  expireSession();

  expect(getSavedCodes()).toEqual(['482913']);
});

it('removes the codes when another account signs in', async () => {
  await startSession({ token: 'other-token', user: createUser({ id: 'user-2' }) });

  expect(getSavedCodes()).toEqual([]);
});

it('ignores a code that arrives after sign-out', async () => {
  await clearAccountData();

  updatePickupCode(createPaidOrder());

  expect(getSavedCodes()).toEqual([]);
});
