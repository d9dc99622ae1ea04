import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '@/dev/test-utilities/render-screen';
import { addOutboxEntry } from '@/stores/outbox-store';

import { SignOutButton } from './sign-out-button';

it('warns that signing out erases the outbox', async () => {
  addOutboxEntry({ kind: 'message', conversationId: 'conversation-1', body: 'Bonjour' });
  await renderScreen(SignOutButton);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/not sent yet/);
});
