import { addHours } from 'date-fns/addHours';

import { createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { runJob, setServerTime } from './support/dev-server';
import {
  createFarmRequest,
  createFarmScenario,
  getConversationPath,
  type FarmScenario,
} from './support/farm-orders';
import { getPickupCode, payByCard } from './support/orders';
import { expect, test } from './support/test';

let scenario: FarmScenario;

test.beforeEach(async () => {
  scenario = await createFarmScenario();
});

test(
  'a partial answer shows 2 kg of the 3 requested, and farm pickup costs nothing',
  { tag: '@acceptance-6' },
  async ({ openApp }) => {
    const farmerPage = await openApp('/pro/orders', scenario.farm);
    const page = await openApp(`/partners/${scenario.farm.partnerId}`, scenario.customer);
    await page.getByRole('button', { name: 'Add Aubergine' }).click();
    for (const quantity of ['1 kg', '1.5 kg', '2 kg', '2.5 kg', '3 kg']) {
      await page.getByRole('button', { name: 'Increase: Aubergine' }).click();
      await page.getByText(quantity, { exact: true }).waitFor();
    }
    await page.getByRole('button', { name: 'Send request' }).click();

    await farmerPage.getByRole('button', { name: /Maëlys.*To answer/ }).click();
    await farmerPage.getByRole('button', { name: 'Partly' }).click();
    await farmerPage.getByRole('textbox', { name: 'Quantity: Aubergine' }).fill('2');
    await farmerPage.getByRole('button', { name: 'Send the partial answer' }).click();
    await page.getByRole('radio', { name: /Farm pickup/ }).click();

    await expect(
      page.getByRole('group', { name: 'Aubergine, 2 kg instead of 3 kg, 7.20 €' }),
    ).toBeVisible();
    await expect(page.getByRole('group', { name: 'Farm pickup, 0.00 €' })).toBeVisible();
    await expect(farmerPage.getByText(/^Maëlys has until/)).toBeVisible();
  },
);

test(
  'choosing a relay point shows every line of the quote before Pay is enabled',
  { tag: '@acceptance-7' },
  async ({ openApp }) => {
    const path = getConversationPath(await createFarmRequest(scenario));
    const page = await openApp(path, scenario.customer);
    const farmerPage = await openApp(path, scenario.farm);
    await farmerPage.getByRole('button', { name: 'Accept' }).click();
    await farmerPage.getByRole('button', { name: 'Yes, accept' }).click();
    await expect(page.getByRole('button', { name: 'Pay' })).toBeDisabled();

    await page.getByRole('radio', { name: /Relais du Marché/ }).click();

    await expect(page.getByRole('group', { name: 'Subtotal, 10.80 €' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Relay point, 2.00 €' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Service fee, 0.54 €' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Total, 13.34 €' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Pay 13.34 €' })).toBeEnabled();
  },
);

test(
  'a pending farm request and a basket appear in separate tabs',
  { tag: '@acceptance-9' },
  async ({ openApp }) => {
    await publishBasket(await createPartner('shop'));
    await createFarmRequest(scenario);
    const page = await openApp('/home', scenario.customer);
    const basketCard = page.getByRole('button', { name: /Panier boulangerie/ });
    const requestCard = page.getByRole('button', { name: /Aubergine.*Awaiting answer/ });
    await page.getByRole('tab', { name: 'Farm' }).click();

    await page.getByRole('tab', { name: 'Surplus' }).click();
    await basketCard.click();
    await page.getByRole('button', { name: 'Reserve · 6.50 €' }).click();
    await payByCard(page);
    await getPickupCode(page).waitFor();
    await page.goto('/orders');

    await expect(basketCard).toBeVisible();
    await expect(requestCard).toBeHidden();
    await page.getByRole('tab', { name: 'Farm' }).click();
    await expect(requestCard).toBeVisible();
    await expect(basketCard).toBeHidden();
    const farmerPage = await openApp('/pro/orders', scenario.farm);
    await expect(farmerPage.getByRole('button', { name: /Maëlys/ })).toContainText('To answer');
  },
);

test('the customer sees that the farmer declined', async ({ openApp }) => {
  const path = getConversationPath(await createFarmRequest(scenario));
  const page = await openApp(path, scenario.customer);
  const farmerPage = await openApp(path, scenario.farm);

  await farmerPage.getByRole('button', { name: 'Decline' }).click();
  await farmerPage.getByRole('button', { name: 'Yes, decline' }).click();

  await expect(page.getByText('Not this time: the farm cannot prepare this order')).toBeVisible();
});

test('a request reads "No answer" after 48 hours', async ({ openApp, startTime }) => {
  const order = await createFarmRequest(scenario);
  const page = await openApp(getConversationPath(order), scenario.customer);

  await setServerTime(addHours(startTime, 49));
  await runJob('expire-unpaid-orders');

  await expect(page.getByText('No answer', { exact: true })).toBeVisible();
});
