import { createPartner } from './support/accounts';
import { addProduct, createFarm, createRelayPoint } from './support/farms';
import { addPhoto } from './support/photos';
import { expect, test } from './support/test';

test('a new product appears on the farmer page', async ({ openApp }) => {
  const farm = await createFarm();
  const page = await openApp('/pro', farm);

  await page.getByRole('button', { name: /^Products/ }).click();
  await page.getByRole('button', { name: 'Add a product' }).click();
  await addPhoto(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Ananas');
  await page.getByRole('radio', { name: 'By the piece' }).click();
  await page.getByRole('textbox', { name: 'Price per piece' }).fill('3,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('switch', { name: 'Ananas available' })).toBeChecked();

  const visitorPage = await openApp(`/partners/${farm.partnerId}`);
  await expect(visitorPage.getByText('3.50 € / piece')).toBeVisible();
});

test('removing a product returns to a list without it', async ({ openApp }) => {
  const farm = await createFarm();
  await addProduct(farm);
  const page = await openApp('/pro/products', farm);

  await page.getByRole('button', { name: /Aubergine/ }).click();
  await page.getByRole('button', { name: 'Remove product' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove product' }).click();

  await expect(page.getByText('No products yet')).toBeVisible();
});

test('making the last product unavailable unlists the farm', async ({ openApp }) => {
  const farm = await createFarm();
  await addProduct(farm);
  const page = await openApp('/pro/products', farm);

  await page.getByRole('switch', { name: 'Aubergine available' }).click();

  await expect(page.getByText('It needs an available product.')).toBeVisible();
});

test('choosing a relay point lists the farm', async ({ openApp }) => {
  const farm = await createPartner('farm', { name: 'Ferme de Matiti', municipalityCode: '97305' });
  await addProduct(farm);
  await createRelayPoint({ name: 'Comptoir de Camopi', municipalityCode: '97356' });
  const page = await openApp('/pro/handover', farm);
  await expect(page.getByText('It needs a handover option.')).toBeVisible();

  await page.getByRole('button', { name: 'Choose a relay point' }).click();
  await page.getByRole('button', { name: /Comptoir de Camopi/ }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Comptoir de Camopi.*Saturday/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Your farm is not listed')).toHaveCount(0);
});

test('removing the last handover option unlists the farm', async ({ openApp }) => {
  const page = await openApp('/pro/handover', await createFarm());

  await page.getByRole('button', { name: /Farm pickup/ }).click();
  await page.getByRole('button', { name: 'Stop offering' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop offering' }).click();

  await expect(page.getByText('It needs a handover option.')).toBeVisible();
});
