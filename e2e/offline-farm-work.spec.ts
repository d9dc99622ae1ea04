import type { Page } from '@playwright/test';

import { cancelOrder, getOrder, listMessages, type Order } from '@/services/api/generated';

import { createCustomer } from './support/accounts';
import {
  createFarmRequest,
  createFarmScenario,
  createPaidFarmOrder,
  type FarmScenario,
} from './support/farm-orders';
import { disconnectServer, reconnectServer, waitUntilCached } from './support/network';
import { expect, test } from './support/test';

let scenario: FarmScenario;

test.beforeEach(async () => {
  scenario = await createFarmScenario();
});

/** Waits until the farm's orders are saved, then starts the app again at `path` with no server. */
async function restartOffline(page: Page, path: string): Promise<void> {
  for (const queryName of ['"toAnswer"', '"toHandOver"', '"handoverProposals"']) {
    await waitUntilCached(page, queryName);
  }
  await disconnectServer(page);
  await page.goto(path);
}

async function markFirstOrderDone(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /Maëlys.*To hand over/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Mark as done' }).click();
  await page.getByRole('button', { name: 'Yes, it is done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

async function readOrder({ id: orderId }: Order): Promise<Order> {
  return (await getOrder({ auth: scenario.farm.token, path: { orderId } })).data;
}

/** Each change of an order's status adds one card: request, answer, payment and handover. */
async function countStatusChanges({ farm }: Order): Promise<number> {
  const path = { conversationId: String(farm?.conversationId) };
  return (await listMessages({ auth: scenario.farm.token, path })).data.items.length;
}

test('two orders marked as done offline are each completed once', async ({ openApp }) => {
  const orders = [
    await createPaidFarmOrder(scenario),
    await createPaidFarmOrder({ ...scenario, customer: await createCustomer() }, 'relay'),
  ];
  const page = await openApp('/home', scenario.farm);
  await restartOffline(page, '/pro/orders');

  await markFirstOrderDone(page);
  await markFirstOrderDone(page);
  await page.goto('/pro/orders');
  await expect(page.getByRole('button', { name: /Not sent yet/ })).toHaveCount(2);
  await reconnectServer(page);

  await expect(page.getByText('Nothing to hand over', { exact: true })).toBeVisible();
  for (const order of orders) {
    expect((await readOrder(order)).status).toBe('handedOver');
    expect(await countStatusChanges(order)).toBe(4);
  }
});

test('a completion whose response is lost is no conflict', async ({ openApp }) => {
  const order = await createPaidFarmOrder(scenario);
  const page = await openApp('/pro/orders', scenario.farm);
  await page.route('**/complete', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const repeatResponse = page.waitForResponse('**/complete');

  await markFirstOrderDone(page);

  expect((await repeatResponse).status()).toBe(200);
  expect(await countStatusChanges(order)).toBe(4);
});

test('a partial answer written offline reaches the customer', async ({ openApp }) => {
  const order = await createFarmRequest(scenario);
  const page = await openApp('/home', scenario.farm);
  await restartOffline(page, '/pro/orders');

  await page.getByRole('button', { name: /Maëlys.*To answer/ }).click();
  await page.getByRole('button', { name: 'Partly' }).click();
  await page.getByRole('textbox', { name: 'Quantity: Aubergine' }).fill('2');
  await page.getByRole('button', { name: 'Send the partial answer' }).click();
  await expect(page.getByText('You accepted these quantities')).toBeVisible();
  await reconnectServer(page);

  await expect(page.getByText(/^Maëlys has until/)).toBeVisible();
  expect((await readOrder(order)).farm?.lines[0]?.acceptedThousandths).toBe(2000);
});

test('an offline answer to a request cancelled meanwhile is explained', async ({ openApp }) => {
  const order = await createFarmRequest(scenario);
  const page = await openApp('/home', scenario.farm);
  await restartOffline(page, '/pro/orders');
  await page.getByRole('button', { name: /Maëlys.*To answer/ }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Yes, accept' }).click();

  await cancelOrder({ auth: scenario.customer.token, path: { orderId: order.id } });
  await reconnectServer(page);

  await expect(page.getByRole('alert').filter({ hasText: 'was not applied' })).toContainText(
    'Maëlys cancelled the request.',
  );
});

test('the harvest list opens after an offline cold start', async ({ openApp }) => {
  await createPaidFarmOrder(scenario);
  await createPaidFarmOrder(scenario, 'relay');
  const page = await openApp('/home', scenario.farm);
  await waitUntilCached(page, 'farmDashboard');
  await restartOffline(page, '/pro');

  await page.getByRole('button', { name: /Harvest list/ }).click();

  await expect(page.getByRole('group', { name: 'Aubergine, 6 kg, 2 orders' })).toBeVisible();
});
