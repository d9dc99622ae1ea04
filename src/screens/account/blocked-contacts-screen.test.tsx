import { fireEvent, screen } from '@testing-library/react-native';

import { createConversation } from '@/dev/test-utilities/fixtures/chat';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { BlockedContactsScreen } from './blocked-contacts-screen';

const blockedConversation = createConversation({ blockedAt: '2027-01-11T15:00:00Z' });

const renderList = () => renderScreen(BlockedContactsScreen, { user: createUser() });

it('lists a blocked contact with the date of the block', async () => {
  mockApi('GET /blocks', { items: [blockedConversation], nextCursor: null });

  await renderList();

  expect(await screen.findByText('Les Jardins de Cacao')).toBeOnTheScreen();
  expect(screen.getByText('Since 11 Jan 2027')).toBeOnTheScreen();
});

it('drops a contact from the list once it is unblocked', async () => {
  mockApi('GET /blocks', { items: [blockedConversation], nextCursor: null });
  mockApi('DELETE /conversations/conversation-1/block', () => {
    mockApi('GET /blocks', { items: [], nextCursor: null });
  });
  await renderList();

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock Les Jardins de Cacao' }));

  expect(await screen.findByText('No blocked contacts')).toBeOnTheScreen();
});

it('offers a retry when the list fails to load', async () => {
  mockApiError('GET /blocks', 500, { code: 'internal_error' });

  await renderList();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
