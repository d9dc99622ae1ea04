import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createCustomer, PASSWORD } from '../support/accounts';
import { APPROVED_CARD, DECLINED_CARD, holdBasket, TIMEOUT_CARD } from '../support/orders';
import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { findBasket, getPartnerId, getPartnerPath } from './support/seeded-data';
import { layoutVariants, listVariants, stateVariants } from './support/variants';

async function getBasketPath(): Promise<string> {
  const shopId = await getPartnerId('shop');
  return `/baskets/${(await findBasket(({ partner }) => partner.id === shopId)).id}`;
}

async function startCheckout(token: string): Promise<string> {
  const basket = await findBasket(({ remaining }) => remaining > 2);
  return `/checkout/${(await holdBasket({ token }, basket.id)).id}`;
}

async function submitCard(page: Page, t: TFunction, cardNumber: string): Promise<void> {
  await page.getByRole('textbox', { name: t('payment.cardNumber') }).fill(cardNumber);
  await page.getByRole('textbox', { name: t('payment.expiry') }).fill('12/29');
  await page.getByRole('textbox', { name: t('payment.securityCode') }).fill('123');
  await page.getByRole('button', { name: t('payment.pay', { total: '' }) }).click();
}

async function signUpAndBuyBasket(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: 'Panier traiteur' }).first().click();
  await pressButtons('basket.reserve', 'auth.createAccount')(page, t);
  await page.getByRole('textbox', { name: t('auth.displayName') }).fill('Léa');
  await page.getByRole('textbox', { name: t('auth.email') }).fill(`${randomUUID()}@example.test`);
  await page.getByRole('textbox', { name: t('auth.password') }).fill(PASSWORD);
  await pressButtons('municipalities.label')(page, t);
  await page.getByRole('radio', { name: 'Cayenne' }).click();
  await pressButtons('auth.signUp.submit', 'basket.reserve')(page, t);
  await submitCard(page, t, APPROVED_CARD);
  await page.getByText(t('orders.code.title')).waitFor();
}

captureScreens([
  { name: 'basket', login: 'customer', path: getBasketPath },
  {
    name: 'report',
    login: 'customer',
    path: getBasketPath,
    interact: pressButtons('moderation.report.titles.basket'),
    variants: layoutVariants,
  },
  { name: 'shop', login: 'customer', path: () => getPartnerPath('shop'), variants: listVariants },
  { name: 'checkout', login: createCustomer, path: startCheckout },
  {
    name: 'declined-card',
    login: createCustomer,
    path: startCheckout,
    interact: (page, t) => submitCard(page, t, DECLINED_CARD),
    variants: stateVariants,
  },
  {
    name: 'pending-payment',
    login: createCustomer,
    path: startCheckout,
    isSingleUse: true,
    interact: async (page, t) => {
      await submitCard(page, t, TIMEOUT_CARD);
      await page.getByText(t('payment.checking.title')).first().waitFor();
    },
    variants: stateVariants,
  },
  { name: 'first-order', path: '/home', interact: signUpAndBuyBasket, variants: [] },
  {
    name: 'sold-out',
    login: 'customer',
    path: async () => `/baskets/${(await findBasket(({ remaining }) => remaining === 0)).id}`,
    variants: layoutVariants,
  },
  { name: 'not-found', path: `/baskets/${randomUUID()}`, variants: stateVariants },
]);
