import { removeProduct } from '@/services/api/generated';

import { createCustomer } from './support/accounts';
import { addProduct, createFarm, offerHandover } from './support/farms';
import { expect, test } from './support/test';

const SAUL = '97352';

test('a draft survives an area switch and a restart', async ({ openApp }) => {
  const farm = await createFarm({ name: 'Ferme du Mont Galbao' });
  await addProduct(farm);
  await offerHandover(farm, {
    mode: 'delivery',
    deliveryFeeCents: 500,
    deliveryMunicipalityCodes: [SAUL],
  });
  const page = await openApp('/home', await createCustomer({ municipalityCode: SAUL }));
  const farmCard = page.getByRole('button', { name: /^Ferme du Mont Galbao/ });
  await page.getByRole('tab', { name: 'Farm' }).click();
  await farmCard.click();
  await page.getByRole('button', { name: 'Add Aubergine' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Surplus' }).click();
  await page.reload();
  await page.getByRole('tab', { name: 'Farm' }).click();
  await farmCard.click();

  await expect(page.getByText('0.5 kg')).toBeVisible();
});

test('sending a request opens its conversation', async ({ openApp }) => {
  const farm = await createFarm();
  await addProduct(farm);
  const page = await openApp(`/partners/${farm.partnerId}`, await createCustomer());

  await page.getByRole('button', { name: 'Add Aubergine' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page).toHaveURL(/\/messages\//);
});

test('a product removed while the page is open leaves the draft', async ({ openApp }) => {
  const farm = await createFarm();
  const product = await addProduct(farm);
  await addProduct(farm, { name: 'Concombre' });
  const page = await openApp(`/partners/${farm.partnerId}`, await createCustomer());
  await page.getByRole('button', { name: 'Add Aubergine' }).click();
  await page.getByRole('button', { name: 'Add Concombre' }).click();

  await removeProduct({ auth: farm.token, path: { productId: product.id } });
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Aubergine is no longer available')).toBeVisible();
  await expect(page.getByText('1 product, before fees')).toBeVisible();
});
