import {
  createAcceptedFarmOrder,
  createFarmScenario,
  createPaidFarmOrder,
  getConversationPath,
  type FarmScenario,
} from './support/farm-orders';
import { disconnectServer, waitUntilCached } from './support/network';
import { getPickupCode, payByCard } from './support/orders';
import { expect, test } from './support/test';

let scenario: FarmScenario;

test.beforeEach(async () => {
  scenario = await createFarmScenario();
});

test(
  'marking an order as done moves it from "To hand over" to "Completed"',
  { tag: '@acceptance-10' },
  async ({ openApp }) => {
    const order = await createPaidFarmOrder(scenario);
    const customerPage = await openApp(getConversationPath(order), scenario.customer);
    const page = await openApp('/pro/orders', scenario.farm);

    await page.getByRole('button', { name: /Maëlys.*To hand over/ }).click();
    await page.getByRole('button', { name: 'Mark as done' }).click();
    await page.getByRole('button', { name: 'Yes, it is done' }).click();
    await page.getByText('Order handed over', { exact: true }).waitFor();
    await page.goBack();

    await expect(page.getByText('Nothing to hand over', { exact: true })).toBeVisible();
    await page.getByRole('tab', { name: 'Completed' }).click();
    await expect(page.getByRole('button', { name: /Maëlys.*Handed over/ })).toBeVisible();
    await expect(customerPage.getByText('Order handed over. Enjoy!')).toBeVisible();
  },
);

test('a delivery is paid inside the conversation', async ({ openApp }) => {
  const path = getConversationPath(await createAcceptedFarmOrder(scenario));
  const farmerPage = await openApp(path, scenario.farm);
  const page = await openApp(path, scenario.customer);

  await page.getByRole('radio', { name: /Delivery to Cayenne/ }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('8 rue Lalouette');
  await page.getByRole('textbox', { name: 'Landmark' }).fill('Portail bleu');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('0694 20 12 34');
  await page.getByRole('button', { name: 'Deliver to this address' }).click();
  await page.getByRole('button', { name: 'Pay 16.34 €' }).click();
  await payByCard(page.getByRole('dialog', { name: 'Payment' }));

  await expect(getPickupCode(page)).toBeVisible();
  await expect(farmerPage.getByText('8 rue Lalouette, Cayenne')).toBeVisible();
});

test('Pickups validates the code of a farm order and lists its products', async ({ openApp }) => {
  const order = await createPaidFarmOrder(scenario);
  const page = await openApp(getConversationPath(order), scenario.farm);

  await page.getByRole('button', { name: 'Validate the code' }).click();
  await page.getByRole('textbox', { name: 'Or type the code' }).fill(String(order.pickupCode));

  await expect(page.getByText('Pickup validated')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Aubergine, 3 kg' })).toBeVisible();
});

test('the farmer cancels a paid order with a refund', async ({ openApp }) => {
  const path = getConversationPath(await createPaidFarmOrder(scenario));
  const customerPage = await openApp(path, scenario.customer);
  const page = await openApp(path, scenario.farm);

  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Route coupée');
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(customerPage.getByText('11.34 € refunded to your card')).toBeVisible();
});

test('the code and the relay point survive an offline cold start', async ({ openApp }) => {
  const order = await createPaidFarmOrder(scenario, 'relay');
  const page = await openApp('/home', scenario.customer);
  await waitUntilCached(page, order.id);

  await disconnectServer(page);
  await page.addInitScript(() => localStorage.removeItem('query-cache'));
  await page.goto(`/orders/${order.id}`);

  await expect(getPickupCode(page, order)).toBeVisible();
  await expect(page.getByText('Relais du Marché')).toBeVisible();
});
