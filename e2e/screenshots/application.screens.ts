import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { layoutVariants } from './support/variants';

const path = '/account/partner';
// The form of a rejected application is prefilled, so each step validates without input.
const form = { login: 'rejected', path: `${path}/application`, variants: layoutVariants };
const CONTINUE_KEY = 'business.application.continue';

captureScreens([
  { name: 'introduction', login: 'customer', path, variants: layoutVariants },
  { ...form, name: 'business-step', login: 'customer' },
  { ...form, name: 'location-step', interact: pressButtons(CONTINUE_KEY) },
  { ...form, name: 'bank-step', interact: pressButtons(CONTINUE_KEY, CONTINUE_KEY) },
  { name: 'pending', login: 'pending', path },
  { name: 'rejected', login: 'rejected', path, variants: layoutVariants },
  { name: 'approved', login: 'shop', path, variants: layoutVariants },
]);
