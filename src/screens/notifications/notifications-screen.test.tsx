import { act, screen, waitFor } from '@testing-library/react-native';

import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import { createNotification } from '@/dev/test-utilities/fixtures/notifications';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { invalidateNotifications } from '@/hooks/notifications/use-notifications';
import { updateSessionUser } from '@/stores/session-store';

import { NotificationsScreen } from './notifications-screen';

async function renderList() {
  const seen = createNotification({ id: 'seen', isSeen: true, createdAt: '2027-01-11T12:00:00Z' });
  mockApi('GET /notifications', createPage([createNotification(), seen]));
  await renderScreen(NotificationsScreen, { user: createUser() });
}

it('labels only the unseen notifications as new', async () => {
  await renderList();

  expect(await screen.findAllByText('New')).toHaveLength(1);
});

it('keeps that label when the list is loaded again', async () => {
  await renderList();
  await screen.findByText('New');
  mockApi(
    'GET /notifications',
    createPage([createNotification({ isSeen: true, body: 'Reloaded' })]),
  );

  invalidateNotifications();

  await screen.findByText('Reloaded');
  expect(screen.getByText('New')).toBeOnTheScreen();
});

it('loads the list again when the language of the profile changes', async () => {
  await renderList();
  await screen.findByText('New');
  mockApi('GET /notifications', createPage([createNotification({ title: 'Demande acceptée' })]));

  act(() => updateSessionUser(createUser({ language: 'fr' })));

  expect(await screen.findByText('Demande acceptée')).toBeOnTheScreen();
});

it('marks the notifications as seen up to the newest one shown', async () => {
  const markSeen = mockApi('POST /notifications/seen');

  await renderList();

  const expectedRequest = { query: {}, body: { createdUntil: '2027-01-12T17:30:00Z' } };
  await waitFor(() => expect(markSeen).toHaveBeenCalledWith(expectedRequest));
});
