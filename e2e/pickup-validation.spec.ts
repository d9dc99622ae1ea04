import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { buyBasket } from './support/orders';
import { expect, test } from './support/test';

async function createShopWithPaidOrder() {
  const shop = await createPartner('shop');
  const order = await buyBasket(await createCustomer(), (await publishBasket(shop)).id);
  return { shop, pickupCode: String(order.pickupCode) };
}

test(
  'the correct code marks the order collected',
  { tag: '@acceptance-4' },
  async ({ openApp }) => {
    const { shop, pickupCode } = await createShopWithPaidOrder();
    const page = await openApp('/pro', shop);

    await page.getByRole('button', { name: 'Scan' }).click();
    await page.getByRole('textbox', { name: 'Or type the code' }).pressSequentially(pickupCode);

    await expect(page.getByRole('heading', { name: 'Pickup validated' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('Collected', { exact: true })).toBeVisible();
  },
);

test('a wrong code shows "Code not found"', { tag: '@acceptance-4' }, async ({ openApp }) => {
  const { shop, pickupCode } = await createShopWithPaidOrder();
  const wrongCode = pickupCode === '000000' ? '111111' : '000000';
  const page = await openApp('/pro/pickups', shop);

  await page.getByRole('textbox', { name: 'Or type the code' }).fill(wrongCode);

  await expect(page.getByRole('heading', { name: 'Code not found' })).toBeVisible();
});
