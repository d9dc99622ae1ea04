import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  answerFarmRequest,
  getHandoverProposal,
  openConversation,
  requestFarmOrder,
} from '@/services/api/generated';

import { createCustomer } from './support/accounts';
import { addProduct, createFarm } from './support/farms';
import { disconnectServer, reconnectServer, waitUntilCached } from './support/network';
import { expect, test } from './support/test';

const getInput = (page: Page) => page.getByRole('textbox', { name: 'Your message' });
const getSendButton = (page: Page) => page.getByRole('button', { name: 'Send', exact: true });

async function createConversation() {
  const [customer, farm] = await Promise.all([createCustomer(), createFarm()]);
  const { data: conversation } = await openConversation({
    auth: customer.token,
    body: { partnerId: farm.partnerId },
  });
  return { customer, farm, path: `/messages/${conversation.id}` };
}

async function sendTexts(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await getInput(page).fill(text);
    await getSendButton(page).click();
  }
}

test('a message is unread on the other phone until its conversation is opened', async ({
  openApp,
}) => {
  const { customer, farm, path } = await createConversation();
  const farmerPage = await openApp('/', farm);
  const customerPage = await openApp(path, customer);

  await sendTexts(customerPage, 'Avez-vous des ananas ?');
  await expect(customerPage.getByText('Sent', { exact: true })).toBeVisible();
  await farmerPage.getByRole('button', { name: 'Messages, 1 unread' }).click();
  await farmerPage.getByRole('button', { name: 'Maëlys, 1 unread, Avez-vous des ananas' }).click();

  await expect(customerPage.getByText('Read', { exact: true })).toBeVisible();
  await farmerPage.getByRole('button', { name: 'Back' }).click();
  // The message's toast has the same name as its row, but shows no time.
  const readRow = farmerPage.getByRole('button', { name: 'Maëlys, Avez-vous' });
  await expect(readRow.filter({ hasText: /\d\d:\d\d/ })).toBeVisible();
});

test('messages queued offline survive a restart and arrive once, in order', async ({ openApp }) => {
  const { customer, farm, path } = await createConversation();
  const product = await addProduct(farm);
  const lines = [{ productId: product.id, quantityThousandths: 3000 }];
  const { data: order } = await requestFarmOrder({
    auth: customer.token,
    body: {
      clientId: randomUUID(),
      farmId: farm.partnerId,
      lines,
    },
  });
  const customerPage = await openApp(path, customer);
  await waitUntilCached(customerPage, 'orderCard');
  await waitUntilCached(customerPage, 'correspondent');
  await disconnectServer(customerPage);
  await customerPage.reload();

  await sendTexts(customerPage, 'Text A', 'Text B', 'Text C');
  await customerPage.reload();
  await expect(customerPage.getByText('Not sent yet')).toHaveCount(3);
  const farmerPage = await openApp(path, farm);
  await sendTexts(farmerPage, 'Text D', 'Text E');
  await expect(farmerPage.getByText('Sent', { exact: true })).toHaveCount(2);
  const farmRequest = { auth: farm.token, path: { orderId: order.id } };
  const { data: proposal } = await getHandoverProposal(farmRequest);
  const body = { clientId: randomUUID(), lines, offers: proposal.offers };
  await answerFarmRequest({ ...farmRequest, body });
  await reconnectServer(customerPage);

  for (const page of [customerPage, farmerPage]) {
    // The inverted list holds the newest row first.
    await expect(page.getByText(/^Text /)).toHaveText([/C$/, /B$/, /A$/, /E$/, /D$/]);
    await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  }
});

// A browser has no keyboard. The viewport shrinks by its height, as the screen does on a phone.
test(
  'the input stays fully visible above the keyboard',
  { tag: '@acceptance-11' },
  async ({ openApp }) => {
    const { customer, path } = await createConversation();
    const page = await openApp(path, customer);
    await sendTexts(page, 'Bonjour\n'.repeat(30), 'Last message');

    await page.setViewportSize({ width: 390, height: 844 - 336 });
    await getInput(page).fill('Un long message sur plusieurs lignes. '.repeat(8));

    await expect(getInput(page)).toBeInViewport({ ratio: 1 });
    await expect(getSendButton(page)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Last message')).toBeInViewport({ ratio: 1 });
  },
);
