import { createCustomer, createPartner, PASSWORD } from './support/accounts';
import { openBackOffice } from './support/back-office';
import {
  approveApplication,
  fillBusinessStep,
  openApplication,
  submitApplication,
} from './support/partner-application';
import { expect, test } from './support/test';
import { sendWhatsAppMessage } from './support/whatsapp';

test('the Pro tab appears on approval without a restart', async ({ openApp }) => {
  const page = await openApp('/account', await createCustomer());
  await submitApplication(page, 'Boulangerie Awara');

  await approveApplication(await openBackOffice(openApp), 'Boulangerie Awara');

  await page.getByRole('button', { name: 'Open the Pro area' }).click();
  await expect(page.getByRole('tab', { name: 'Pro' })).toHaveAttribute('aria-selected', 'true');
});

test('a rejected applicant corrects the application and sends it again', async ({ openApp }) => {
  const page = await openApp('/account', await createCustomer());
  await submitApplication(page, 'Épicerie Comou');
  const backOffice = await openBackOffice(openApp);
  await openApplication(backOffice, 'Épicerie Comou');
  await backOffice.getByRole('link', { name: 'Refuser' }).click();
  await backOffice.getByLabel('Motif').fill('Adresse incomplète');
  await backOffice.getByRole('button', { name: 'Refuser' }).click();

  await page.getByRole('button', { name: 'Correct my application' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('8 bis rue Lallouette');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'IBAN' }).fill('FR7630006000011234567890189');
  await page.getByRole('button', { name: 'Send my application' }).click();
  await page.getByRole('heading', { name: 'Application sent' }).waitFor();

  await openApplication(backOffice, 'Épicerie Comou');
  await expect(backOffice.getByText('8 bis rue Lallouette')).toBeVisible();
});

test('the draft of an application survives a restart', async ({ openApp }) => {
  const page = await openApp('/account/partner/application', await createCustomer());
  await fillBusinessStep(page, 'Chez Wassaï');

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Business name' })).toHaveValue('Chez Wassaï');
});

test('the dashboard shows the new name of a business', async ({ openApp }) => {
  const page = await openApp('/pro', await createPartner('shop'));

  await page.getByRole('button', { name: /^Business profile/ }).click();
  await page.getByRole('textbox', { name: 'Business name' }).fill('Fournil du Port');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Fournil du Port' })).toBeVisible();
});

test('a partner changes the IBAN with the password', async ({ openApp }) => {
  const page = await openApp('/pro/bank-account', await createPartner('farm'));

  await page.getByRole('textbox', { name: 'IBAN' }).fill('fr14 2004 1010 0505 0001 3m02 606');
  await page.getByRole('button', { name: 'Save this account' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByText('FR•• •••• 2606', { exact: true })).toBeVisible();
});

test('the WhatsApp screen turns to linked when the code arrives', async ({ openApp }) => {
  const page = await openApp('/pro/whatsapp', await createPartner('shop'));
  await page.getByRole('button', { name: 'Get a code' }).click();

  await sendWhatsAppMessage(await page.getByText(/^\d{3} \d{3}$/).innerText());

  await expect(page.getByRole('heading', { name: 'WhatsApp is linked' })).toBeVisible();
});
