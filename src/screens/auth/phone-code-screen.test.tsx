import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setServerTime } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createCodeDelivery } from '@/dev/test-utilities/fixtures/verification';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { getSessionToken } from '@/stores/session-store';

import { PhoneCodeScreen } from './phone-code-screen';

const session = { token: 'phone-token', user: createUser({ email: undefined }) };

async function enterCode(code = '482913') {
  await renderScreen(PhoneCodeScreen, { params: createCodeDelivery() });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

async function fillProfile() {
  mockApiError('POST /auth/phone-sign-in', 409, { code: 'profile_required' });
  await enterCode();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Maëlys');
  fireEvent.press(screen.getByRole('button', { name: /Municipality/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Kourou' }));
}

it('offers one-time-code autofill', async () => {
  await renderScreen(PhoneCodeScreen, { params: createCodeDelivery() });

  expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
});

it('signs in on the last digit', async () => {
  mockApi('POST /auth/phone-sign-in', session);

  await enterCode();

  await waitFor(() => expect(getSessionToken()).toBe('phone-token'));
});

it('asks for the missing digits', async () => {
  await enterCode('482');

  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(screen.getByText('Enter the 6 digits of the code.')).toBeOnTheScreen();
});

it('clears a wrong code', async () => {
  mockApiError('POST /auth/phone-sign-in', 403, { code: 'code_incorrect' });

  await enterCode();
  await screen.findByText('Wrong code. Check it and try again.');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code after a network failure', async () => {
  mockNetworkError('POST /auth/phone-sign-in');

  await enterCode();
  await screen.findByRole('alert');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
});

it('creates the account of a new number with the same code', async () => {
  await fillProfile();
  const signIn = mockApi('POST /auth/phone-sign-in', session);

  fireEvent.press(screen.getByRole('button', { name: 'Create my account' }));

  await waitFor(() => expect(getSessionToken()).toBe('phone-token'));
  expect(signIn.mock.lastCall?.[0].body).toEqual({
    phoneNumber: '+594 694 20 12 34',
    code: '482913',
    profile: { displayName: 'Maëlys', municipalityCode: '97304', language: 'en' },
  });
});

it('asks for a code again if it expires during the profile step', async () => {
  await fillProfile();
  mockApiError('POST /auth/phone-sign-in', 403, { code: 'code_expired' });

  fireEvent.press(screen.getByRole('button', { name: 'Create my account' }));

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

it('disables resending during the countdown', async () => {
  await renderScreen(PhoneCodeScreen, { params: createCodeDelivery() });

  expect(screen.getByRole('button', { name: /^Resend the code in \d/ })).toBeDisabled();
});

it('restarts the countdown after a resend', async () => {
  mockApi('POST /auth/phone-codes', createCodeDelivery({ resendAt: '2027-01-12T18:02:00Z' }));
  await renderScreen(PhoneCodeScreen, { params: createCodeDelivery() });
  setServerTime('2027-01-12T18:01:00Z');

  fireEvent.press(screen.getByRole('button', { name: 'Resend the code' }));

  expect(await screen.findByRole('button', { name: /^Resend the code in \d/ })).toBeDisabled();
});
