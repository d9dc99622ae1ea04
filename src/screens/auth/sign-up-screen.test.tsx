import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { SignUpScreen } from './sign-up-screen';

const validTexts = {
  Name: ' Maëlys ',
  'Email address': 'maelys@example.test ',
  Password: 'secret-password',
};

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function submitForm(texts: Partial<typeof validTexts> = {}) {
  await renderScreen(SignUpScreen);
  for (const [label, text] of Object.entries({ ...validTexts, ...texts })) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  pressButton(/^Municipality/);
  fireEvent.press(screen.getByText('Kourou'));
  pressButton('Create my account');
}

it('sends the trimmed fields with the current language', async () => {
  const signUp = mockApi('POST /auth/sign-up', { token: 'new-token', user: createUser() });

  await submitForm();

  await waitFor(() => expect(signUp).toHaveBeenCalled());
  expect(signUp.mock.lastCall?.[0].body).toEqual({
    displayName: 'Maëlys',
    email: 'maelys@example.test',
    password: 'secret-password',
    municipalityCode: '97304',
    language: 'en',
  });
});

it.each([
  ['a blank name', { Name: '  ' }, 'Enter your name.'],
  ['an incomplete email address', { 'Email address': 'maelys@' }, 'Enter a valid email address.'],
  ['a password of 7 characters', { Password: '1234567' }, 'At least 8 characters.'],
  ['a password of 74 bytes', { Password: 'é'.repeat(37) }, /^At most 72 characters/],
])('rejects %s', async (_name, texts, expectedMessage) => {
  await submitForm(texts);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('shows a taken email address beside its field', async () => {
  mockApiError('POST /auth/sign-up', 409, { code: 'email_taken' });

  await submitForm();

  const field = await screen.findByHintText('An account already exists with this email address.');
  expect(field).toHaveAccessibleName('Email address');
});

it('asks before discarding typed text', async () => {
  await renderScreen(SignUpScreen);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maëlys');

  pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

it('goes back once discarding is confirmed', async () => {
  const { onGoBack } = await renderScreen(SignUpScreen);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maëlys');
  pressButton('Back');

  pressButton('Leave');

  expect(onGoBack).toHaveBeenCalled();
});

it('opens the terms before the account exists', async () => {
  const { onNavigate } = await renderScreen(SignUpScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Terms of use' }));

  expect(onNavigate).toHaveBeenCalledWith('LegalDocument', { documentName: 'terms' });
});
