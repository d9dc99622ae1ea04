import type { Page } from '@playwright/test';

import { addPhoto } from './photos';

export async function fillBusinessStep(page: Page, businessName: string): Promise<void> {
  await page.getByRole('radio', { name: /^Shop/ }).click();
  await page.getByRole('textbox', { name: 'Business name' }).fill(businessName);
  await page.getByRole('textbox', { name: 'Legal name' }).fill(`${businessName} SARL`);
  await page.getByRole('textbox', { name: 'SIRET' }).fill('732 829 320 00074');
}

/** Applies as a shop, starting on the Account tab and ending on the pending status page. */
export async function submitApplication(page: Page, businessName: string): Promise<void> {
  await page.getByRole('button', { name: /^Become a partner/ }).click();
  await page.getByRole('button', { name: 'Start my application' }).click();
  await fillBusinessStep(page, businessName);
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('textbox', { name: 'Address' }).fill('8 rue Lallouette');
  await page.getByRole('button', { name: 'Town centre' }).click();
  await addPhoto(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('textbox', { name: 'Account holder' }).fill(`${businessName} SARL`);
  await page.getByRole('textbox', { name: 'IBAN' }).fill('fr76 3000 6000 0112 3456 7890 189');
  await page.getByRole('button', { name: 'Send my application' }).click();
  await page.getByRole('heading', { name: 'Application sent' }).waitFor();
}

export async function openApplication(backOffice: Page, businessName: string): Promise<void> {
  await backOffice.goto('/admin/applications');
  await backOffice.getByRole('link', { name: businessName }).click();
}

export async function approveApplication(backOffice: Page, businessName: string): Promise<void> {
  await openApplication(backOffice, businessName);
  await backOffice.getByRole('link', { name: 'Accepter' }).click();
  await backOffice.getByRole('button', { name: 'Accepter' }).click();
  await backOffice.getByText('La candidature est acceptée.').waitFor();
}
