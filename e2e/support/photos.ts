import type { Page } from '@playwright/test';

/** Fills the empty `PhotoField` on `page`. A form enables its submit button after the upload. */
export async function addPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from the library' }).click();
  await (await fileChooser).setFiles('server/dev/artwork/basket-meals.jpg');
  await page.getByRole('button', { name: 'Change the photo' }).waitFor();
}
