import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { createBasket, createShopProfile } from '@/dev/test-utilities/fixtures/baskets';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { createFarmProfile } from '@/dev/test-utilities/fixtures/farms';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderApp } from '@/dev/test-utilities/render-app';
import type { PartnerStatus, User } from '@/services/api/generated';
import { setPreferences } from '@/stores/preferences-store';
import { expireSession } from '@/stores/session-store';

function createPartnerUser(status: PartnerStatus): User {
  return createUser({ partner: { id: 'partner-1', type: 'shop', name: 'Fournil', status } });
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function signIn() {
  mockApi('POST /auth/sign-in', { token: 'new-token', user: createUser() });
  fireEvent.changeText(await screen.findByLabelText('Email address'), 'maelys@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret-password');
  await pressButton('Sign in');
}

describe('launch', () => {
  it('shows sign-in on the first launch', async () => {
    await renderApp();

    expect(await findHeading('Welcome to Katouri')).toBeOnTheScreen();
  });

  it('opens Home on later launches once the user chose to browse', async () => {
    await renderApp();
    await pressButton('See offers without an account');
    await screen.unmountAsync();

    await renderApp();

    expect(await findHeading('Katouri')).toBeOnTheScreen();
  });

  it('opens the page of a link without asking for an account', async () => {
    await renderApp({ url: 'katouri://account' });

    expect(await findHeading('My account')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('leads to Home from the first launch', async () => {
    await renderApp();

    await signIn();

    expect(await findHeading('Katouri')).toBeOnTheScreen();
  });

  it('returns to the page where it began', async () => {
    await renderApp({ url: 'katouri://account' });
    await pressButton('Sign in');

    await signIn();

    expect(await findHeading('My account')).toBeOnTheScreen();
  });

  it('opens when the server rejects the token', async () => {
    mockApiError('GET /me', 401, { code: 'unauthorized' });

    await renderApp({ user: createUser() });

    expect(await findHeading('Welcome to Katouri')).toBeOnTheScreen();
  });

  it('leads to the saved orders of an expired session', async () => {
    await renderApp({ user: createUser() });
    await findHeading('Katouri');
    act(expireSession);

    await pressButton('See my pickup codes');

    expect(await findHeading('My orders')).toBeOnTheScreen();
  });
});

describe('shared links', () => {
  const FARM_URL = 'https://katouri.test/partners/farm-1';
  const BASKET_URL = 'https://katouri.test/baskets/basket-1';

  function emitLink(url: string) {
    const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
    act(() => listener?.({ url }));
  }

  beforeEach(() => {
    mockApi('GET /partners/farm-1', createFarmProfile());
    mockApi('GET /partners/partner-1', createShopProfile());
  });

  it.each([FARM_URL, `${FARM_URL}?fbclid=1`, 'katouri://partners/farm-1'])(
    'opens %s from a cold start',
    async (url) => {
      await renderApp({ url });

      expect(await findHeading('Les Jardins de Cacao')).toBeOnTheScreen();
    },
  );

  it.each([
    ['Home', createUser()],
    ['sign-in', undefined],
  ])('goes back to Home from a link that arrived on %s', async (_screenName, user) => {
    await renderApp({ user });
    emitLink(FARM_URL);
    await findHeading('Les Jardins de Cacao');

    await pressButton('Back');

    expect(await findHeading('Katouri')).toBeOnTheScreen();
  });

  it.each(['expired', 'withdrawn'] as const)(
    'leads to the shop of a basket that is %s',
    async (status) => {
      mockApi('GET /baskets/basket-1', createBasket({ status }));

      await renderApp({ url: BASKET_URL });

      expect(await findHeading('Fournil des Palmistes')).toBeOnTheScreen();
    },
  );

  it('leads to the shop of a basket that was withdrawn after Home listed it', async () => {
    mockApi('GET /baskets', createPage([createBasket()]));
    mockApi('GET /baskets/basket-1', createBasket({ status: 'withdrawn' }));
    await renderApp({ user: createUser() });
    await screen.findByText('Panier boulangerie');

    emitLink(BASKET_URL);

    expect(await findHeading('Fournil des Palmistes')).toBeOnTheScreen();
  });

  it('closes a sheet that would cover the page', async () => {
    await renderApp({ user: createUser() });
    await pressButton(/^Sort/);
    const sortOption = screen.getByRole('radio', { name: /Price/ });

    emitLink(FARM_URL);
    await findHeading('Les Jardins de Cacao');

    expect(sortOption).not.toBeOnTheScreen();
  });

  it('leads to the shop of an expired basket from a warm start', async () => {
    mockApi('GET /baskets/basket-1', createBasket({ status: 'expired' }));
    await renderApp({ user: createUser() });

    emitLink(BASKET_URL);

    expect(await findHeading('Fournil des Palmistes')).toBeOnTheScreen();
  });
});

describe('Pro tab', () => {
  it.each(['approved', 'suspended'] as const)('shows for the partner status %s', async (status) => {
    await renderApp({ user: createPartnerUser(status) });

    expect(await screen.findByText('Pro')).toBeOnTheScreen();
  });

  it.each(['pending', 'rejected'] as const)(
    'is hidden for the partner status %s',
    async (status) => {
      await renderApp({ user: createPartnerUser(status) });
      await findHeading('Katouri');

      expect(screen.queryByText('Pro')).not.toBeOnTheScreen();
    },
  );
});

describe('preferences', () => {
  it('translates the tab bar when the language changes', async () => {
    await renderApp({ user: createUser() });

    act(() => setPreferences({ language: 'fr' }));

    expect(await screen.findByText('Accueil')).toBeOnTheScreen();
  });

  it('saves an area chosen offline to the profile on reconnect', async () => {
    const updateProfile = mockApi('PATCH /me', createUser({ lastArea: 'farm' }));
    setOnline(false);
    await renderApp({ user: createUser() });
    fireEvent.press(await screen.findByRole('tab', { name: 'Farm' }));

    setOnline(true);

    const expectedRequest = { query: {}, body: { language: 'en', lastArea: 'farm' } };
    await waitFor(() => expect(updateProfile.mock.calls).toEqual([[expectedRequest]]));
  });
});

describe('offline banner', () => {
  it('gives the time of the cached data', async () => {
    mockApi('GET /baskets', createPage([]));
    await renderApp({ user: createUser() });
    await screen.findByText('No offers near you yet');

    setOnline(false);

    expect(screen.getByText(/^Offline · updated at 15:0\d$/)).toBeOnTheScreen();
  });

  it('gives no time without cached data', async () => {
    mockNetworkError('GET /baskets');
    await renderApp({ user: createUser() });

    setOnline(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});
