import { randomInt, randomUUID } from 'node:crypto';

import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { getSeededSession } from './support/scenario';
import { layoutVariants, stateVariants } from './support/variants';

const signIn = { path: '/sign-in', variants: layoutVariants };
const expiredSession = {
  login: async () => ({ ...(await getSeededSession('customer')), token: 'revoked' }),
  path: '/account',
  variants: stateVariants,
};

captureScreens([
  { ...signIn, name: 'sign-in', variants: [...layoutVariants, 'offline'] },
  { ...expiredSession, name: 'expired-session' },
  {
    ...expiredSession,
    name: 'expired-session-orders',
    interact: pressButtons('auth.showPickupCodes'),
  },
  { name: 'sign-up', path: '/sign-up', variants: layoutVariants },
  {
    name: 'sign-up-invalid',
    path: '/sign-up',
    interact: pressButtons('auth.signUp.submit'),
    variants: stateVariants,
  },
  { ...signIn, name: 'forgot-password', interact: pressButtons('auth.reset.link') },
  {
    ...signIn,
    name: 'reset-password',
    interact: async (page, t) => {
      await page.getByRole('button', { name: t('auth.reset.link') }).click();
      await page
        .getByRole('textbox', { name: t('auth.email') })
        .fill(`${randomUUID().slice(0, 8)}@example.test`);
      await page.getByRole('button', { name: t('verification.sendCode') }).click();
    },
  },
  {
    ...signIn,
    name: 'phone-code',
    interact: async (page, t) => {
      await page.getByText(t('auth.methods.phone'), { exact: true }).click();
      await page
        .getByRole('textbox', { name: t('auth.phone.number') })
        .fill(`069420${randomInt(1000, 9999)}`);
      await page.getByRole('button', { name: t('verification.sendCode') }).click();
    },
  },
]);
