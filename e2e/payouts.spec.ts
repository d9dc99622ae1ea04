import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addCalendarDays } from '@/lib/dates';
import { extractDigits } from '@/lib/codes';
import { validatePickup } from '@/services/api/generated';

import { createCustomer, createPartner } from './support/accounts';
import { openBackOffice } from './support/back-office';
import { publishBasket, submitBasketForm } from './support/baskets';
import { runJob, setServerTime } from './support/dev-server';
import { buyBasket, getPickupCode, payByCard } from './support/orders';
import { approveApplication, submitApplication } from './support/partner-application';
import { expect, test } from './support/test';

const SHOP_NAME = 'Traiteur du Canal';
/** From the Tuesday on which a test starts to the Wednesday of the next week. */
const DAYS_UNTIL_PAYOUT = 8;

async function sendDuePayouts(backOffice: Page): Promise<void> {
  await backOffice.getByRole('link', { name: 'Calculer les versements dus' }).click();
  await backOffice.getByRole('button', { name: 'Calculer' }).click();
  await backOffice.getByRole('link', { name: 'Créer le fichier SEPA' }).click();
  await backOffice.getByRole('button', { name: 'Créer le fichier' }).click();

  const download = backOffice.waitForEvent('download');
  await backOffice.getByRole('link', { name: 'Télécharger' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(`${SHOP_NAME} SARL`);

  await backOffice.getByRole('link', { name: 'Marquer comme envoyé' }).click();
  await backOffice.getByRole('button', { name: 'Confirmer l’envoi' }).click();
  await expect(backOffice.getByRole('status')).toHaveText('L’envoi est enregistré.');
}

test('a new business applies, sells a basket and is paid', async ({ openApp, startTime }) => {
  test.slow();
  const shopPage = await openApp('/account', await createCustomer());
  const customer = await createCustomer();

  await test.step('apply and be approved', async () => {
    await submitApplication(shopPage, SHOP_NAME);
    await approveApplication(await openBackOffice(openApp), SHOP_NAME);
  });

  await test.step('publish', async () => {
    await shopPage.getByRole('button', { name: 'Back' }).click();
    await shopPage.getByRole('tab', { name: 'Pro' }).click();
    await submitBasketForm(shopPage, '6');
    await expect(shopPage.getByLabel(/^[1-9] on sale/)).toBeVisible();
  });

  const pickupCode = await test.step('buy', async () => {
    const customerPage = await openApp('/home', customer);
    await customerPage.getByRole('button', { name: /Panier traiteur/ }).click();
    await customerPage.getByRole('button', { name: 'Reserve · 6.50 €' }).click();
    await payByCard(customerPage);
    return extractDigits(String(await getPickupCode(customerPage).getAttribute('aria-label')));
  });

  await test.step('collect', async () => {
    await shopPage.getByRole('button', { name: 'Scan' }).click();
    await shopPage.getByRole('textbox', { name: 'Or type the code' }).fill(pickupCode);
    await expect(shopPage.getByRole('heading', { name: 'Pickup validated' })).toBeVisible();
    await shopPage.getByRole('button', { name: 'Back' }).click();
    await shopPage.getByRole('button', { name: /^Next payout, .* 6\.00\s€/ }).click();
    await expect(shopPage.getByText('No payouts yet')).toBeVisible();
  });

  await test.step('run the payout and mark it sent', async () => {
    await setServerTime(addCalendarDays(startTime, DAYS_UNTIL_PAYOUT));
    await sendDuePayouts(await openBackOffice(openApp, '/admin/payouts'));
  });

  await shopPage.getByRole('button', { name: /^6\.00\s€ .* 1 order Sent/ }).click();
  await expect(shopPage.getByText('Account FR•• •••• 0189', { exact: true })).toBeVisible();
});

test('the shared statement starts with a byte order mark', async ({ openApp, startTime }) => {
  const shop = await createPartner('shop');
  const order = await buyBasket(await createCustomer(), (await publishBasket(shop)).id);
  await validatePickup({ auth: shop.token, body: { pickupCode: String(order.pickupCode) } });
  await setServerTime(addCalendarDays(startTime, DAYS_UNTIL_PAYOUT));
  await runJob('create-payouts');
  const page = await openApp('/pro/payouts', shop);
  await page.getByRole('button', { name: /1 order Pending/ }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share the CSV statement' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFFPayout;Date;/);
});
