import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createCodeDelivery } from '@/dev/test-utilities/fixtures/verification';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { getSessionToken } from '@/stores/session-store';

import { ResetPasswordScreen } from './reset-password-screen';

async function submitReset() {
  await renderScreen(ResetPasswordScreen, {
    params: createCodeDelivery({ recipient: 'maelys@example.test' }),
  });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482913');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a-new-password');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

it('signs in after the reset', async () => {
  mockApi('POST /auth/password-reset', { token: 'reset-token', user: createUser() });

  await submitReset();
  await screen.findByText('Password changed');

  expect(getSessionToken()).toBe('reset-token');
});

it('keeps the new password after an expired code', async () => {
  mockApiError('POST /auth/password-reset', 403, { code: 'code_expired' });

  await submitReset();
  await screen.findByText('This code is no longer valid. Ask for a new one.');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a-new-password');
});
