import type { Locator, Page } from '@playwright/test';

import { openBackOffice } from './support/back-office';
import { runJob } from './support/dev-server';
import { addPhoto } from './support/photos';
import { createCollectedSale } from './support/sales';
import { expect, test } from './support/test';

async function expectLoadedImage(image: Locator) {
  await expect(image).toBeVisible();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

async function reportProblem(page: Page) {
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'Items missing' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('The croissants were missing.');
  await addPhoto(page);
  await page.getByRole('button', { name: 'Send the report' }).click();
}

async function replyToDispute(page: Page) {
  await page.getByRole('button', { name: /Reported problems.*To answer/ }).click();
  await page.getByRole('button', { name: /Items missing/ }).click();
  await expectLoadedImage(
    page.getByRole('button', { name: 'Photo from Maëlys' }).locator('img').last(),
  );
  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Sorry, we forgot one bag.');
  await page.getByRole('button', { name: 'Send the reply' }).click();
}

async function refundTwoEuros(page: Page) {
  await expectLoadedImage(page.getByRole('img', { name: 'Photo du client' }));
  await page.getByRole('link', { name: 'Rembourser une partie' }).click();
  await page.getByLabel('Montant').fill('2,00');
  await page.getByLabel('Motif').fill('Un sachet manquait.');
  await page.getByRole('button', { name: 'Rembourser' }).click();
  await expect(page.getByRole('link', { name: 'Rembourser 4,50 €' })).toBeVisible();
}

test('a dispute ends in a partial refund that shows on the order and its receipt', async ({
  openApp,
}) => {
  const { shop, customer, orderId } = await createCollectedSale();
  const page = await openApp(`/orders/${orderId}`, customer);

  await reportProblem(page);
  await page.getByRole('button', { name: /Reported problem.*Under review/ }).click();

  await replyToDispute(await openApp('/pro', shop));
  await expect(page.getByText('Sorry, we forgot one bag.')).toBeVisible();

  await refundTwoEuros(await openBackOffice(openApp, `/admin/disputes/${orderId}`));
  await expect(page.getByText('Un sachet manquait.')).toBeVisible();

  await runJob('send-refunds');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('group', { name: 'Refunded to your card, 2.00 €' })).toBeVisible();
  await page.getByRole('button', { name: /receipt/ }).click();
  await expect(page.getByRole('group', { name: /^Refunded on .*2\.00\s€/ })).toBeVisible();
});
