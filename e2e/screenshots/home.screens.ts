import { captureScreens } from './support/capture';
import { pressButtons } from './support/interactions';
import { layoutVariants, listVariants, stateVariants } from './support/variants';

const home = {
  login: 'customer',
  path: '/home',
  preferences: { area: 'surplus' as const },
  variants: layoutVariants,
};

captureScreens([
  { ...home, name: 'baskets', variants: listVariants },
  {
    ...home,
    name: 'farms',
    preferences: { area: 'farm', municipalityCode: null },
    variants: listVariants,
  },
  {
    ...home,
    name: 'long-municipality',
    preferences: { area: 'surplus', municipalityCode: '97311', sortOrder: 'pickupTime' },
    variants: stateVariants,
  },
  { ...home, name: 'map', interact: pressButtons('maps.showMap') },
  { ...home, name: 'municipalities', interact: pressButtons('municipalities.label') },
  { ...home, name: 'sort', interact: pressButtons('home.sort.title') },
  { ...home, name: 'filters', interact: pressButtons('search.open', 'search.filters') },
  {
    ...home,
    name: 'no-match',
    interact: async (page, t) => {
      await page.getByRole('button', { name: t('search.open') }).click();
      await page.getByPlaceholder(t('search.placeholders.surplus')).fill('choucroute');
    },
  },
]);
