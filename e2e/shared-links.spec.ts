import AxeBuilder from '@axe-core/playwright';

import { createCustomer, createPartner, PASSWORD } from './support/accounts';
import { publishBasket } from './support/baskets';
import { setServerTime } from './support/dev-server';
import { serverOrigin } from './support/environment';
import { addProduct, createFarm } from './support/farms';
import { expect, test } from './support/test';

const FARM_HEADING = { name: 'Les Jardins de Cacao' };

test(
  'a shared farmer link opens that farmer’s page',
  { tag: '@acceptance-12' },
  async ({ openApp }) => {
    const farm = await createFarm();
    await addProduct(farm);
    const sender = await openApp(`/partners/${farm.partnerId}`);
    await sender.getByRole('button', { name: 'Share' }).click();
    const sharedText = await sender.getByText('is on Katouri').innerText();

    // A phone hands the app the path of a link to the server's domain.
    const [, linkPath = ''] = sharedText.split(serverOrigin);
    const recipient = await openApp(linkPath, await createCustomer());

    await expect(recipient.getByRole('heading', FARM_HEADING)).toBeVisible();
    await expect(recipient.getByRole('button', { name: 'Add Aubergine' })).toBeVisible();
  },
);

test('a farmer link opened signed out is still there after sign-in', async ({ openApp }) => {
  const { user } = await createCustomer();
  const farm = await createFarm();
  const page = await openApp(`/partners/${farm.partnerId}`);
  await page.getByRole('button', { name: 'Add Les Jardins de Cacao to favourites' }).click();

  await page.getByLabel('Email address').fill(user.email ?? '');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('heading', FARM_HEADING)).toBeVisible();
  await expect(page).toHaveURL(`/partners/${farm.partnerId}`);
});

test('the link of an ended basket opens its shop, above Home', async ({ openApp }) => {
  const basket = await publishBasket(await createPartner('shop'));
  await setServerTime(new Date(basket.slotEnd));

  const page = await openApp(`/baskets/${basket.id}`);

  await expect(page.getByRole('heading', { name: 'Fournil des Palmistes' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Katouri', exact: true })).toBeVisible();
});

test('without the app, a link shows a web page that leads to the app', async ({ openApp }) => {
  const farm = await createFarm();

  const page = await openApp(`${serverOrigin}/partners/${farm.partnerId}`);

  await expect(page.getByRole('heading', FARM_HEADING)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `katouri://partners/${farm.partnerId}`,
  );
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} web pages pass the accessibility rules`, async ({ openApp }) => {
    const shop = await createPartner('shop');
    const basket = await publishBasket(shop);
    const page = await openApp(serverOrigin, undefined, { colorScheme });

    for (const path of [
      '/',
      `/baskets/${basket.id}`,
      `/partners/${shop.partnerId}`,
      '/terms',
      '/unknown',
    ]) {
      await page.goto(serverOrigin + path);
      expect((await new AxeBuilder({ page }).analyze()).violations, path).toEqual([]);
    }
  });
}
