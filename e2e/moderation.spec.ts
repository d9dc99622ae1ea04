import type { Page } from '@playwright/test';

import { openConversation } from '@/services/api/generated';

import { createCustomer, createPartner, PASSWORD } from './support/accounts';
import { openBackOffice, submitDecision } from './support/back-office';
import { addProduct, createFarm } from './support/farms';
import { expect, test } from './support/test';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function createConversation(displayName = 'Maëlys') {
  const [customer, farm] = await Promise.all([createCustomer({ displayName }), createFarm()]);
  const { data } = await openConversation({
    auth: customer.token,
    body: { partnerId: farm.partnerId },
  });
  return { customer, farm, path: `/messages/${data.id}` };
}

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await pressButton(page, /^Send$/);
}

async function sendReport(page: Page) {
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await pressButton(page, 'Send the report');
  await expect(page.getByText('Thank you, your report is sent')).toBeVisible();
}

test('a reported message disappears from an open conversation once removed', async ({
  openApp,
}) => {
  const { customer, farm, path } = await createConversation('Promo Express');
  await sendText(await openApp(path, customer), 'Envoyez votre numéro de carte');
  const page = await openApp(path, farm);
  await pressButton(page, 'Conversation options');
  await pressButton(page, 'Report a message');
  await pressButton(page, /^Envoyez votre numéro de carte/);
  await sendReport(page);

  const backOffice = await openBackOffice(openApp, '/admin/reports');
  await backOffice.getByRole('link', { name: 'Message · Promo Express' }).click();
  await submitDecision(backOffice, 'Retirer le contenu', 'Arnaque');

  await expect(page.getByText('This message was removed')).toBeVisible();
  await expect(page.getByText('Envoyez votre numéro de carte')).toHaveCount(0);
});

test('a reported product reaches the back office', async ({ openApp }) => {
  const farm = await createFarm();
  await addProduct(farm, { name: 'Remède miracle' });
  const page = await openApp(`/partners/${farm.partnerId}`, await createCustomer());

  await pressButton(page, 'Report a product');
  await pressButton(page, /^Remède miracle/);
  await sendReport(page);

  const backOffice = await openBackOffice(openApp, '/admin/reports');
  await expect(backOffice.getByRole('row', { name: 'Remède miracle' })).toContainText(
    'Publicité ou arnaque',
  );
});

test('a blocked customer can write again once unblocked from Account', async ({ openApp }) => {
  const { customer, farm, path } = await createConversation();
  const farmerPage = await openApp(path, farm);
  await pressButton(farmerPage, 'Conversation options');
  await pressButton(farmerPage, 'Block');
  await pressButton(farmerPage, /^Block$/);
  await expect(farmerPage.getByText('You have blocked this contact')).toBeVisible();
  const customerPage = await openApp(path, customer);
  await sendText(customerPage, 'Bonjour');
  await expect(customerPage.getByText('This conversation is blocked.')).toBeVisible();

  await farmerPage.goto('/account');
  await pressButton(farmerPage, 'Blocked contacts');
  await pressButton(farmerPage, 'Unblock Maëlys');
  await expect(farmerPage.getByText('No blocked contacts')).toBeVisible();
  await pressButton(customerPage, 'Try again');

  await expect(customerPage.getByText('Sent', { exact: true })).toBeVisible();
});

test('a suspension shows on the open Pro tab, with its reason', async ({ openApp }) => {
  const shop = await createPartner('shop');
  const page = await openApp('/pro', shop);
  await expect(page.getByText('My business').first()).toBeVisible();

  const backOffice = await openBackOffice(openApp, `/admin/partners/${shop.partnerId}`);
  await submitDecision(backOffice, 'Suspendre', 'Produits périmés');

  await expect(page.getByText('Your offers are hidden')).toContainText('Reason: Produits périmés');
});

test('a suspended user is signed out and told so at sign-in', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp('/', customer);

  const backOffice = await openBackOffice(openApp, `/admin/users/${customer.user.id}`);
  await submitDecision(backOffice, 'Suspendre le compte', 'Arnaques répétées');
  await page.getByRole('textbox', { name: 'Email' }).fill(String(customer.user.email));
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, /^Sign in$/);

  await expect(page.getByText('This account is suspended.')).toBeVisible();
});
