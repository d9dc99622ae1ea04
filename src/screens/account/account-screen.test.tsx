import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { getAppServices } from '@/services/app-services';
import { usePreferencesStore } from '@/stores/preferences-store';

import { AccountScreen } from './account-screen';

async function signOut() {
  await renderScreen(AccountScreen, { user: createUser() });
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Yes, sign me out' }));
}

it('shows who is signed in', async () => {
  await renderScreen(AccountScreen, { user: createUser() });

  expect(screen.getByText('maelys@example.test')).toBeOnTheScreen();
});

it('offers sign-in without an account', async () => {
  const { onNavigate } = await renderScreen(AccountScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(onNavigate).toHaveBeenCalledWith('SignIn');
});

it('revokes the session on sign-out', async () => {
  const revokeSession = mockApi('POST /auth/sign-out');

  await signOut();

  await waitFor(() => expect(revokeSession).toHaveBeenCalledTimes(1));
});

it('signs out when the server is unreachable', async () => {
  mockNetworkError('POST /auth/sign-out');

  await signOut();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('keeps an unrevoked token in the secure storage', async () => {
  mockNetworkError('POST /auth/sign-out');

  await signOut();

  expect(await getAppServices().secureStorage.getItem('pending-revocations')).toContain(
    'test-token',
  );
});

it('applies the chosen theme', async () => {
  await renderScreen(AccountScreen);

  fireEvent.press(screen.getByRole('button', { name: /Theme/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'My account' })).toHaveStyle({ color: '#EAF0EC' });
});

it('stores the chosen language', async () => {
  await renderScreen(AccountScreen);

  fireEvent.press(screen.getByRole('button', { name: /Language/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

  expect(usePreferencesStore.getState().language).toBe('fr');
});
