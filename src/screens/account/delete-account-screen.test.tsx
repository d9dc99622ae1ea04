import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { DeletionBlocker } from '@/services/api/generated';
import { getSessionToken } from '@/stores/session-store';

import { DeleteAccountScreen } from './delete-account-screen';

async function renderDeletion(items: DeletionBlocker[] = []) {
  mockApi('GET /me/deletion-blockers', { items });
  const shareSheet = { shareText: jest.fn(), shareFile: jest.fn() };
  await renderScreen(DeleteAccountScreen, { user: createUser(), services: { shareSheet } });
  return shareSheet;
}

async function confirmDeletion() {
  fireEvent.press(await screen.findByRole('button', { name: 'Delete my account' }));
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Delete permanently' }));
}

it('names what blocks the deletion', async () => {
  await renderDeletion([{ kind: 'placedOrders', count: 2 }]);

  expect(await screen.findByText('2 orders in progress')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('signs out once the account is deleted', async () => {
  mockApi('POST /me/deletion');
  await renderDeletion();

  await confirmDeletion();

  await screen.findByText('Your account is deleted');
  expect(getSessionToken()).toBeUndefined();
});

it('keeps the session when the server refuses the deletion', async () => {
  mockApiError('POST /me/deletion', 409, { code: 'deletion_blocked' });
  await renderDeletion();

  await confirmDeletion();

  await screen.findByText('An order, a reported problem or a payout is still open.');
  expect(getSessionToken()).toBe('test-token');
});

it('shares the export as a JSON file', async () => {
  mockApi('GET /me/export', { tables: {} });
  const { shareFile } = await renderDeletion();

  fireEvent.press(await screen.findByRole('button', { name: /^Export my data/ }));

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: 'katouri.json',
      mimeType: 'application/json',
      content: '{\n  "tables": {}\n}',
    }),
  );
});

it('reports a failed export', async () => {
  mockNetworkError('GET /me/export');
  await renderDeletion();

  fireEvent.press(await screen.findByRole('button', { name: /^Export my data/ }));

  expect(await screen.findByText('Export failed')).toBeOnTheScreen();
});
