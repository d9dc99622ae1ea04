import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { queryClient } from '@/services/api/query-client';

import { SignInScreen } from './sign-in-screen';

async function submitCredentials(email: string, password: string) {
  await renderScreen(SignInScreen);
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('asks for a missing password', async () => {
  await submitCredentials('maelys@example.test', '');

  expect(await screen.findByText('Enter your password.')).toBeOnTheScreen();
});

it('says when the credentials are wrong', async () => {
  mockApiError('POST /auth/sign-in', 401, { code: 'invalid_credentials' });

  await submitCredentials('maelys@example.test', 'wrong-password');

  expect(await screen.findByText('Incorrect email address or password.')).toBeOnTheScreen();
});

it('keeps the email address after a failure', async () => {
  mockApiError('POST /auth/sign-in', 429, { code: 'rate_limited' });

  await submitCredentials('maelys@example.test', 'secret-password');
  await screen.findByRole('alert');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('maelys@example.test');
});

it('hides phone sign-in and password reset on a server that sends no codes', async () => {
  queryClient.setQueryData(['capabilities'], { phoneSignInAvailable: false, mailAvailable: false });

  await renderScreen(SignInScreen);

  expect(screen.queryByText('Phone')).toBeNull();
  expect(screen.queryByText('Forgot your password?')).toBeNull();
});

it('keeps the email address while the phone tab is shown', async () => {
  mockApi('GET /capabilities', { phoneSignInAvailable: true });
  await renderScreen(SignInScreen);
  fireEvent.changeText(screen.getByLabelText('Email address'), 'maelys@example.test');

  fireEvent.press(await screen.findByText('Phone'));
  fireEvent.press(screen.getByText('Email'));

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('maelys@example.test');
});
