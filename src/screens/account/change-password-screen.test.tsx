import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createCodeDelivery } from '@/dev/test-utilities/fixtures/verification';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { getSessionToken } from '@/stores/session-store';

import { ChangePasswordScreen } from './change-password-screen';

async function submitNewPassword(user = createUser()) {
  mockApi('GET /capabilities', { phoneSignInAvailable: true });
  const navigation = await renderScreen(ChangePasswordScreen, { user });
  fireEvent.changeText(screen.getByLabelText('New password'), 'a-new-password');
  fireEvent.press(screen.getByRole('button', { name: 'Save the password' }));
  return navigation;
}

async function confirmPassword() {
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'old-password');
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
}

it('goes back once the current password confirms the change', async () => {
  mockApi('PUT /me/password');
  const { onGoBack } = await submitNewPassword();

  await confirmPassword();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
});

it('keeps the session after a wrong current password', async () => {
  mockApiError('PUT /me/password', 403, { code: 'password_incorrect' });
  await submitNewPassword();

  await confirmPassword();
  await screen.findByText('Wrong password.');

  expect(getSessionToken()).toBe('test-token');
});

it('accepts a code by SMS in place of the current password', async () => {
  mockApi('POST /me/identity-codes', createCodeDelivery());
  const changePassword = mockApi('PUT /me/password');
  await submitNewPassword(createUser({ phoneNumber: '+594 694 20 12 34' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Get a code by SMS' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482913');
  await screen.findByText('Password changed');

  expect(changePassword.mock.lastCall?.[0].body).toEqual({
    newPassword: 'a-new-password',
    proof: { code: '482913' },
  });
});
