import { fireEvent, screen } from '@testing-library/react-native';

import { createConversation } from '@/dev/test-utilities/fixtures/chat';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Conversation, MessagePreview } from '@/services/api/generated';
import { addOutboxEntry } from '@/stores/outbox-store';

import { InboxScreen } from './inbox-screen';

function renderInbox(...conversations: Conversation[]) {
  mockApi('GET /conversations', createPage(conversations));
  return renderScreen(InboxScreen, { user: createUser() });
}

it.each<[string, Partial<MessagePreview>, string]>([
  ['a received text', {}, 'Bonjour'],
  ['an own text', { senderId: 'user-1' }, 'You: Bonjour'],
  ['the status of an order card', { body: '', orderStatus: 'paid' }, 'Order · Paid'],
  ["the time of today's message", {}, '09:14'],
  ["the day of yesterday's message", { sentAt: '2027-01-12T02:00:00Z' }, 'Yesterday'],
  ['the date of an older message', { sentAt: '2027-01-05T12:00:00Z' }, '5 Jan'],
])('shows %s', async (_name, overrides, expectedText) => {
  const lastMessage = { ...createConversation().lastMessage!, ...overrides };

  await renderInbox(createConversation({ lastMessage }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows a message that is still in the outbox', async () => {
  addOutboxEntry({ kind: 'message', conversationId: 'conversation-1', body: 'Merci' });

  await renderInbox(createConversation());

  expect(await screen.findByText('Not sent: Merci')).toBeOnTheScreen();
});

it('names the unread count of a conversation', async () => {
  await renderInbox(createConversation({ unreadCount: 2 }));

  expect(await screen.findByRole('button', { name: /2 unread/ })).toBeOnTheScreen();
});

it('opens a pressed conversation', async () => {
  const { onNavigate } = await renderInbox(createConversation());

  fireEvent.press(await screen.findByRole('button', { name: /Les Jardins de Cacao/ }));

  expect(onNavigate).toHaveBeenCalledWith('Conversation', { conversationId: 'conversation-1' });
});

it('leads to the farms when empty', async () => {
  const { onNavigate } = await renderInbox();

  fireEvent.press(await screen.findByRole('button', { name: 'See the farms' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Home' });
});
