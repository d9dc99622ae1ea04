import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import type { Scenario } from './support/scenario';
import { layoutVariants } from './support/variants';

const path = '/account/partner';
// The form of a rejected application is prefilled, so each step validates without input.
const form = { login: 'rejected', path: `${path}/application`, variants: layoutVariants };

function skipSteps(stepCount: number): Scenario['interact'] {
  return async (page, t) => {
    // The `small` variant lengthens both names past their limits.
    await page.getByRole('textbox', { name: t('business.fields.name') }).fill('Abattis du Larivot');
    await page.getByRole('textbox', { name: t('business.fields.legalName') }).fill('EARL Larivot');
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      await pressButtons('business.application.continue')(page, t);
    }
  };
}

captureScreens([
  { name: 'introduction', login: 'customer', path, variants: layoutVariants },
  { ...form, name: 'business-step', login: 'customer' },
  { ...form, name: 'location-step', interact: skipSteps(1) },
  { ...form, name: 'bank-step', interact: skipSteps(2) },
  { name: 'pending', login: 'pending', path },
  { name: 'rejected', login: 'rejected', path, variants: layoutVariants },
  { name: 'approved', login: 'shop', path, variants: layoutVariants },
]);
