import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { mockApi, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { NotificationSettingsScreen } from './notification-settings-screen';

const findSwitch = (name: string) => screen.findByRole('switch', { name });

async function renderSettings(user = createUser()) {
  mockApi('GET /notifications/settings', { mutedKinds: ['refund'] });
  await renderScreen(NotificationSettingsScreen, { user });
  await findSwitch('Messages');
}

it('shows a muted kind as off', async () => {
  await renderSettings();

  expect(await findSwitch('Refunds')).not.toBeChecked();
});

it('saves a switch at once', async () => {
  const updateSetting = mockApi('PATCH /notifications/settings');
  await renderSettings();

  fireEvent.press(await findSwitch('Messages'));

  const expectedRequest = { query: {}, body: { kind: 'message', isMuted: true } };
  await waitFor(() => expect(updateSetting).toHaveBeenCalledWith(expectedRequest));
});

it('says so when a switch is not saved', async () => {
  mockNetworkError('PATCH /notifications/settings');
  await renderSettings();

  fireEvent.press(await findSwitch('Messages'));

  expect(await screen.findByText('Setting not saved')).toBeOnTheScreen();
});

it('hides the switches of a farmer from a customer', async () => {
  await renderSettings();

  expect(screen.queryByRole('switch', { name: 'New requests' })).not.toBeOnTheScreen();
});

it('shows a farmer the switch for requests', async () => {
  await renderSettings(createFarmOwner());

  expect(await findSwitch('New requests')).toBeChecked();
});
