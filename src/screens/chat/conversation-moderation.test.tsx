import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createConversation, createMessage } from '@/dev/test-utilities/fixtures/chat';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Conversation } from '@/services/api/generated';

import { ConversationScreen } from './conversation-screen';

// FlatList updates from a timer. Fake timers advance only inside `act`.
jest.useFakeTimers();

const CONVERSATION_ROUTE = 'GET /conversations/conversation-1';
const BLOCKED_AT = '2027-01-12T15:00:00Z';

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

/** Messages 1 and 2 are the farmer's, and message 3 is the user's. */
async function openConversation(overrides?: Partial<Conversation>) {
  const user = createUser();
  mockApi(CONVERSATION_ROUTE, createConversation(overrides));
  mockApi('GET /conversations/conversation-1/messages', {
    items: [createMessage(1), createMessage(2), createMessage(3, { senderId: user.id })],
  });
  await renderScreen(ConversationScreen, { user, params: { conversationId: 'conversation-1' } });
  await screen.findByText('Message 3');
}

it('replaces the composer once the correspondent is blocked', async () => {
  mockApi('PUT /conversations/conversation-1/block', () => {
    mockApi(CONVERSATION_ROUTE, createConversation({ blockedAt: BLOCKED_AT }));
  });
  await openConversation();

  pressButton('Conversation options');
  pressButton(/Block/);
  pressButton('Block');

  expect(await screen.findByText(/You have blocked this contact/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

it('restores the composer once the correspondent is unblocked', async () => {
  mockApi('DELETE /conversations/conversation-1/block', () => {
    mockApi(CONVERSATION_ROUTE, createConversation());
  });
  await openConversation({ blockedAt: BLOCKED_AT });

  pressButton('Unblock Les Jardins de Cacao');

  expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
});

it('reports the message that is picked', async () => {
  const report = mockApi('POST /reports');
  await openConversation();
  pressButton('Conversation options');
  pressButton(/Report a message/);

  pressButton(/Message 1/);
  fireEvent.press(screen.getByRole('radio', { name: 'Spam or scam' }));
  pressButton('Send the report');

  await waitFor(() => expect(screen.queryByText('Send the report')).toBeNull());
  expect(report.mock.calls[0]?.[0].body).toMatchObject({
    target: { type: 'message', id: 'message-1' },
  });
});

it('offers neither an own nor a removed message for a report', async () => {
  await openConversation({ removedSequences: [2] });

  pressButton('Conversation options');
  pressButton(/Report a message/);

  expect(screen.getByRole('button', { name: /Message \d/ })).toHaveTextContent(/Message 1/);
});

it('hides the cached text of a removed message', async () => {
  await openConversation({ removedSequences: [2] });

  expect(screen.queryByText('Message 2')).toBeNull();
  expect(screen.getByText('This message was removed')).toBeOnTheScreen();
});
