import { AxeBuilder } from '@axe-core/playwright';
import { addDays } from 'date-fns/addDays';

import { createCustomer, createPartner } from './support/accounts';
import { openBackOffice, submitDecision } from './support/back-office';
import { publishBasket } from './support/baskets';
import { runJob, setServerTime } from './support/dev-server';
import { buyBasket } from './support/orders';
import { expect, test } from './support/test';

test('a refunded no-show shows its reason to the customer', async ({ openApp, startTime }) => {
  const [customer, shop] = await Promise.all([createCustomer(), createPartner('shop')]);
  const order = await buyBasket(
    customer,
    (await publishBasket(shop, { title: 'Panier oublié' })).id,
  );
  await setServerTime(addDays(startTime, 1));
  await runJob('mark-no-shows');
  const backOffice = await openBackOffice(openApp);

  await backOffice.getByRole('link', { name: 'Paniers non retirés' }).click();
  await backOffice.getByRole('link', { name: 'Panier oublié' }).click();
  await submitDecision(backOffice, 'Rembourser', 'Le commerce était fermé.');

  const page = await openApp(`/orders/${order.id}`, customer);
  await expect(page.getByText('Katouri refunded this order')).toBeVisible();
  await expect(page.getByText('Le commerce était fermé.').first()).toBeVisible();
});

test('a relay point is created by keyboard alone', async ({ openApp }) => {
  const page = await openBackOffice(openApp, '/admin/relay-points/new');

  await page.getByLabel('Nom').focus();
  for (const text of [
    'Épicerie du Bac',
    '2 rue du Bac',
    'Kourou',
    '5.1597, -52.6332',
    'Tous les jours',
    '1,5',
  ]) {
    await page.keyboard.type(text);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');

  await expect(page.getByRole('row', { name: 'Épicerie du Bac' })).toContainText('1,50 €');
});

test('the menu opens on a narrow screen', async ({ openApp }) => {
  const page = await openBackOffice(openApp);
  await page.setViewportSize({ width: 320, height: 640 });

  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('link', { name: 'Journal' }).click();

  await expect(page.getByRole('heading', { name: 'Journal' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every section passes the accessibility rules in ${colorScheme}`, async ({ openApp }) => {
    const page = await openBackOffice(openApp);
    await page.emulateMedia({ colorScheme });

    for (const link of await page
      .getByRole('navigation', { name: 'Sections' })
      .getByRole('link')
      .all()) {
      await page.goto(String(await link.getAttribute('href')));
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations, page.url()).toEqual([]);
    }
  });
}
