import { listRecurringBaskets, listShopBaskets, setBasketQuantity } from '@/services/api/generated';

import { createCustomer, createPartner } from '../support/accounts';
import { publishBasket } from '../support/baskets';
import { buyBasket } from '../support/orders';
import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { findItem, getSeededSession, type Scenario } from './support/scenario';
import { layoutVariants, listVariants, screenVariants, stateVariants } from './support/variants';

const shop = { login: 'shop', variants: layoutVariants };

async function findBasketOnSale() {
  const { token: auth } = await getSeededSession('shop');
  const { data } = await listShopBaskets({ auth, query: { scope: 'active' } });
  return findItem(data.items, (basket) => basket.status === 'published');
}

/** Sells a basket of a new shop, so that the captures leave the seeded stock unchanged. */
function createValidatedPickupScenario(): Scenario {
  let pickupCode = '';
  return {
    name: 'pickup-validated',
    login: async () => {
      const owner = await createPartner('shop', { name: 'Au Bon Pain' });
      const basket = await publishBasket(owner);
      pickupCode = String((await buyBasket(await createCustomer(), basket.id)).pickupCode);
      return owner;
    },
    path: '/pro/pickups',
    isSingleUse: true,
    interact: (page) => page.getByRole('textbox').fill(pickupCode),
    variants: stateVariants,
  };
}

/** Lowers the quantity through the API after the form has loaded, then saves the form. */
function createEditConflictScenario(): Scenario {
  let lowerQuantity: () => Promise<unknown>;
  return {
    name: 'basket-edit-conflict',
    login: async () => {
      const owner = await createPartner('shop', { name: 'Au Bon Pain' });
      await publishBasket(owner, { quantity: 5 });
      return owner;
    },
    path: async (auth) => {
      const { data } = await listShopBaskets({ auth, query: { scope: 'active' } });
      const basketId = findItem(data.items).id;
      lowerQuantity = () => setBasketQuantity({ auth, path: { basketId }, body: { quantity: 3 } });
      return `/pro/baskets/${basketId}/edit`;
    },
    isSingleUse: true,
    interact: async (page, t) => {
      await page
        .getByRole('textbox', { name: t('basketForm.labels.title') })
        .fill('Panier du soir');
      await lowerQuantity();
      await page.getByRole('button', { name: t('basketForm.save') }).click();
      await page.getByRole('heading', { name: t('basketForm.conflict.title') }).waitFor();
    },
    variants: [...stateVariants, 'large-text'],
  };
}

captureScreens([
  { ...shop, name: 'dashboard', path: '/pro', variants: screenVariants },
  {
    name: 'first-dashboard',
    login: () => createPartner('shop', { name: 'Au Bon Pain' }),
    path: '/pro',
    variants: stateVariants,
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
  createEditConflictScenario(),
  {
    ...shop,
    name: 'basket-copy',
    path: async () => `/pro/baskets/${(await findBasketOnSale()).id}/copy`,
    variants: stateVariants,
  },
  { ...shop, name: 'recurring-baskets', path: '/pro/recurring-baskets', variants: listVariants },
  { ...shop, name: 'recurring-basket-form', path: '/pro/recurring-baskets/new' },
  {
    ...shop,
    name: 'recurring-basket-edit',
    path: async (auth) =>
      `/pro/recurring-baskets/${findItem((await listRecurringBaskets({ auth })).data.items).id}/edit`,
    variants: screenVariants,
  },
  { name: 'closures', login: 'primeur', path: '/pro/closures', variants: listVariants },
  { ...shop, name: 'closure-form', path: '/pro/closures/new' },
  { ...shop, name: 'pickups', path: '/pro/pickups', variants: [...layoutVariants, 'offline'] },
  {
    ...shop,
    name: 'pickup-rejected',
    path: '/pro/pickups',
    interact: (page) => page.getByRole('textbox').fill('000000'),
  },
  createValidatedPickupScenario(),
]);
