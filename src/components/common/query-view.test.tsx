import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { ListSkeleton, Text } from '@/components/design-system';
import { setOnline } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { getCurrentUser } from '@/services/api/generated';

import { QueryView } from './query-view';

function UserName() {
  const query = useQuery({
    queryKey: ['user'],
    queryFn: async () => (await getCurrentUser()).data,
  });
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(user) => <Text>{user.displayName}</Text>}
    </QueryView>
  );
}

it('shows the skeleton while loading', async () => {
  mockApi('GET /me', () => new Promise(() => {}));
  await renderScreen(UserName);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the content on retry after a timeout', async () => {
  mockNetworkError('GET /me', 'ETIMEDOUT');
  await renderScreen(UserName);
  await screen.findByText('This is taking too long. Try again.');
  mockApi('GET /me', createUser());

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Maëlys')).toBeOnTheScreen();
});

it('keeps the data of a query whose refetch failed', async () => {
  const query = { data: 'Cached', error: new Error('refetch failed'), refetch: jest.fn() };
  await renderScreen(() => (
    <QueryView query={query} skeleton={null}>
      {(data) => <Text>{data}</Text>}
    </QueryView>
  ));

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

it('shows the offline state without cached data', async () => {
  setOnline(false);
  await renderScreen(UserName);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('loads the content on reconnect', async () => {
  mockApi('GET /me', createUser());
  setOnline(false);
  await renderScreen(UserName);

  setOnline(true);

  expect(await screen.findByText('Maëlys')).toBeOnTheScreen();
});

it('offers sign-in after a 401', async () => {
  mockApiError('GET /me', 401, { code: 'unauthorized' });
  await renderScreen(UserName);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
