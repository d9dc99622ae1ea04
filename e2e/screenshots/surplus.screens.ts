import { createCustomer } from '../support/accounts';
import { DECLINED_CARD, holdBasket } from '../support/orders';
import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { findBasket, getPartnerId, getPartnerPath } from './support/seeded-data';
import { layoutVariants, listVariants } from './support/variants';

async function getBasketPath(): Promise<string> {
  const shopId = await getPartnerId('shop');
  return `/baskets/${(await findBasket(({ partner }) => partner.id === shopId)).id}`;
}

async function startCheckout(token: string): Promise<string> {
  const basket = await findBasket(({ remaining }) => remaining > 2);
  return `/checkout/${(await holdBasket({ token }, basket.id)).id}`;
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
    interact: async (page, t) => {
      await page.getByRole('textbox', { name: t('payment.cardNumber') }).fill(DECLINED_CARD);
      await page.getByRole('textbox', { name: t('payment.expiry') }).fill('12/29');
      await page.getByRole('textbox', { name: t('payment.securityCode') }).fill('123');
      await page.getByRole('button', { name: t('payment.pay', { total: '' }) }).click();
    },
    variants: [],
  },
]);
