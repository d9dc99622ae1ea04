import { captureScreens } from './support/capture';
import { getPartnerPath } from './support/seeded-data';
import { layoutVariants } from './support/variants';

const farmerPage = { login: 'customer', path: () => getPartnerPath('farm') };

captureScreens([
  {
    ...farmerPage,
    name: 'farmer-page',
    variants: ['offline', 'offline-uncached', 'loading', 'error', 'empty'],
  },
  {
    ...farmerPage,
    name: 'request',
    interact: (page, t) =>
      page.getByRole('button', { name: t('farm.page.add', { name: 'Aubergine' }) }).click(),
    variants: layoutVariants,
  },
]);
