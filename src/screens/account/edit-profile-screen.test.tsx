import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { ProfileInput } from '@/services/api/generated';
import { useSessionStore } from '@/stores/session-store';

import { EditProfileScreen } from './edit-profile-screen';

async function saveName(displayName: string) {
  const navigation = await renderScreen(EditProfileScreen, { user: createUser() });
  fireEvent.changeText(screen.getByLabelText('Name'), displayName);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return navigation;
}

it('goes back with the saved profile', async () => {
  mockApi('PATCH /me', ({ body }) => createUser(body as ProfileInput));

  const { onGoBack } = await saveName('Josiane');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(useSessionStore.getState().user?.displayName).toBe('Josiane');
});

it('refuses a blank name', async () => {
  await saveName('  ');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

it('keeps the name after a failed save', async () => {
  mockNetworkError('PATCH /me');

  await saveName('Josiane');
  await screen.findByRole('alert');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Josiane');
});
