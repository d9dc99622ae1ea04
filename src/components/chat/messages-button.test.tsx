import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { MessagesButton } from './messages-button';

it('names the unread count', async () => {
  mockApi('GET /messages/unread-count', { unreadCount: 2 });

  await renderScreen(MessagesButton, { user: createUser() });

  expect(await screen.findByRole('button', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});

it('requests no count without an account', async () => {
  const handler = mockApi('GET /messages/unread-count');

  await renderScreen(MessagesButton);

  expect(handler).not.toHaveBeenCalled();
});

it('opens the inbox', async () => {
  const { onNavigate } = await renderScreen(MessagesButton);

  fireEvent.press(screen.getByRole('button', { name: 'Messages' }));

  expect(onNavigate).toHaveBeenCalledWith('Inbox');
});
