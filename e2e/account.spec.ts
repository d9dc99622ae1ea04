import type { Page } from '@playwright/test';

import { signIn } from '@/services/api/generated';

import { createCustomer, createPartner, PASSWORD } from './support/accounts';
import { publishBasket } from './support/baskets';
import { buyBasket } from './support/orders';
import { expect, test } from './support/test';
import { createPhoneNumber, listMail, readSmsCode, waitForMailCode } from './support/verification';

const NEW_PASSWORD = 'a-brand-new-password';

async function requestSmsCode(page: Page, phoneNumber: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phoneNumber.replace('+594', '0'));
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

async function enterSmsCode(page: Page, phoneNumber: string): Promise<void> {
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await readSmsCode(phoneNumber));
}

async function verifyPhone(page: Page, phoneNumber: string): Promise<void> {
  await page.getByRole('tab', { name: 'Phone' }).click();
  await requestSmsCode(page, phoneNumber);
  await enterSmsCode(page, phoneNumber);
}

async function confirmPassword(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

test('a new number signs up with a code and a profile', async ({ openApp }) => {
  const page = await openApp('/');

  await verifyPhone(page, createPhoneNumber());
  await page.getByRole('textbox', { name: 'Name' }).fill('Maëlys');
  await page.getByRole('button', { name: 'Municipality' }).click();
  await page.getByRole('radio', { name: 'Kourou' }).click();
  await page.getByRole('button', { name: 'Create my account' }).click();

  await expect(page).toHaveURL('/home');
});

test('a linked number signs in to its email account', async ({ openApp }) => {
  const phoneNumber = createPhoneNumber();
  const page = await openApp('/account/phone', await createCustomer({ displayName: 'Josiane' }));
  await requestSmsCode(page, phoneNumber);
  await confirmPassword(page);
  await enterSmsCode(page, phoneNumber);
  await expect(page.getByText('Number linked to your account')).toBeVisible();

  const otherPhone = await openApp('/');
  await verifyPhone(otherPhone, phoneNumber);
  await otherPhone.getByRole('tab', { name: 'Account' }).click();

  await expect(otherPhone.getByText('Josiane')).toBeVisible();
});

test('a mailed code resets a forgotten password and signs in', async ({ openApp }) => {
  const email = String((await createCustomer()).user.email);
  const page = await openApp('/');

  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await waitForMailCode(email));
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page).toHaveURL('/home');
});

test('a password change signs the other phone out at once', async ({ openApp }) => {
  const customer = await createCustomer();
  const credentials = { email: String(customer.user.email), password: PASSWORD };
  const otherPhone = await openApp('/account', (await signIn({ body: credentials })).data);
  const page = await openApp('/account', customer);

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save the password' }).click();
  await confirmPassword(page);

  await expect(otherPhone).toHaveURL('/sign-in');
  await expect(page).toHaveURL('/account');
});

test('a paid order has a receipt in the app and by mail', async ({ openApp }) => {
  const customer = await createCustomer();
  const basket = await publishBasket(await createPartner('shop'));
  const order = await buyBasket(customer, basket.id);
  const page = await openApp(`/orders/${order.id}`, customer);

  await page.getByRole('button', { name: 'See the receipt' }).click();

  await expect(page.getByText('SIRET 73282932000074')).toBeVisible();
  await expect
    .poll(() => listMail(String(customer.user.email)))
    .toMatchObject([{ subject: 'Your receipt: Fournil des Palmistes' }]);
});
