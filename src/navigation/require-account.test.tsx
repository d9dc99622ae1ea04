import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { TextField } from '@/components/design-system';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { expireSession } from '@/stores/session-store';
import { startSession } from '@/stores/store-lifecycle';

import { requireAccount } from './require-account';

function DraftForm() {
  const [text, setText] = useState('');
  return <TextField label="Draft" value={text} onChangeText={setText} />;
}

const GuardedScreen = () => requireAccount({ children: <DraftForm /> });

async function typeDraftAndExpireSession() {
  await renderScreen(GuardedScreen, { user: createUser() });
  fireEvent.changeText(screen.getByLabelText('Draft'), 'Bonjour');
  act(expireSession);
}

it('offers sign-in without an account', async () => {
  const { onNavigate } = await renderScreen(GuardedScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(onNavigate).toHaveBeenCalledWith('SignIn');
});

it('keeps a draft when the same user signs in again', async () => {
  await typeDraftAndExpireSession();

  await act(() => startSession({ token: 'new-token', user: createUser() }));

  expect(screen.getByLabelText('Draft')).toHaveDisplayValue('Bonjour');
});

it('drops a draft when another user signs in', async () => {
  await typeDraftAndExpireSession();

  await act(() => startSession({ token: 'new-token', user: createUser({ id: 'user-2' }) }));

  expect(screen.getByLabelText('Draft')).toHaveDisplayValue('');
});
