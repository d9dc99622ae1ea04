import { publishReview } from '@/services/api/generated';

import { createCollectedSale } from './support/sales';
import { expect, test } from './support/test';

test('a review gives the shop’s basket card its rating', async ({ openApp }) => {
  const { customer, orderId } = await createCollectedSale();
  const page = await openApp(`/orders/${orderId}`, customer);

  await page.getByRole('radio', { name: '4 stars out of 5' }).click();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('A generous basket.');
  await page.getByRole('button', { name: 'Publish my review' }).click();

  await expect(page.getByRole('img', { name: '4 stars out of 5' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: /4\.0 out of 5/ })).toBeVisible();
});

test('the shop’s reply reaches the author of a review', async ({ openApp }) => {
  const { shop, customer, orderId } = await createCollectedSale();
  await publishReview({ auth: customer.token, path: { orderId }, body: { starCount: 5 } });
  const customerPage = await openApp(`/orders/${orderId}`, customer);
  const shopPage = await openApp('/pro', shop);

  await shopPage.getByRole('button', { name: /Customer reviews/ }).click();
  await shopPage.getByRole('button', { name: 'Reply to Maëlys' }).click();
  await shopPage.getByRole('textbox', { name: 'Your reply' }).fill('See you soon!');
  await shopPage.getByRole('button', { name: 'Send the reply' }).click();

  await expect(customerPage.getByText('See you soon!')).toBeVisible();
});
