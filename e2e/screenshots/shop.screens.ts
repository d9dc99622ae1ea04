import { listShopBaskets } from '@/services/api/generated';

import { createCustomer, createPartner } from '../support/accounts';
import { buyBasket } from '../support/orders';
import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { findItem, getSeededSession } from './support/scenario';
import { layoutVariants, listVariants, screenVariants } from './support/variants';

const shop = { login: 'shop', variants: layoutVariants };

async function findBasketOnSale() {
  const { token: auth } = await getSeededSession('shop');
  const { data } = await listShopBaskets({ auth, query: { scope: 'active' } });
  return findItem(data.items, (basket) => basket.status === 'published');
}

captureScreens([
  { ...shop, name: 'dashboard', path: '/pro', variants: screenVariants },
  {
    name: 'first-dashboard',
    login: () => createPartner('shop', { name: 'Au Bon Pain' }),
    path: '/pro',
    variants: [],
  },
  { ...shop, name: 'republish', path: '/pro', interact: pressButtons('shop.actions.republish') },
  { ...shop, name: 'offers', path: '/pro/baskets', variants: listVariants },
  {
    ...shop,
    name: 'offer-actions',
    path: '/pro/baskets',
    interact: (page, t) =>
      page
        .getByRole('button', { name: t('shop.statuses.published') })
        .first()
        .click(),
  },
  { ...shop, name: 'basket-form', path: '/pro/baskets/new' },
  {
    ...shop,
    name: 'basket-form-errors',
    path: '/pro/baskets/new',
    interact: pressButtons('basketForm.publish'),
  },
  {
    ...shop,
    name: 'basket-edit',
    path: async () => `/pro/baskets/${(await findBasketOnSale()).id}/edit`,
    variants: screenVariants,
  },
  { ...shop, name: 'recurring-baskets', path: '/pro/recurring-baskets', variants: listVariants },
  { ...shop, name: 'recurring-basket-form', path: '/pro/recurring-baskets/new' },
  { name: 'closures', login: 'primeur', path: '/pro/closures', variants: listVariants },
  { ...shop, name: 'closure-form', path: '/pro/closures/new' },
  { ...shop, name: 'pickups', path: '/pro/pickups', variants: [...layoutVariants, 'offline'] },
  {
    ...shop,
    name: 'pickup-rejected',
    path: '/pro/pickups',
    interact: (page) => page.getByRole('textbox').fill('000000'),
  },
  {
    ...shop,
    name: 'pickup-validated',
    path: '/pro/pickups',
    interact: async (page) => {
      const order = await buyBasket(await createCustomer(), (await findBasketOnSale()).id);
      await page.getByRole('textbox').fill(String(order.pickupCode));
    },
    // Each capture buys one of the seeded baskets.
    variants: ['dark'],
  },
]);
