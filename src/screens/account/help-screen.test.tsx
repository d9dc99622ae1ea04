import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { HelpScreen } from './help-screen';

async function contactSupport() {
  mockApi('GET /capabilities', { supportEmail: 'aide@example.test' });
  await renderScreen(HelpScreen);
  await fireEventAsync.press(await screen.findByText('Write to the Katouri team'));
}

it('reveals an answer on a tap', async () => {
  await renderScreen(HelpScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Can I cancel?', expanded: false }));

  expect(await screen.findByText(/until 2 hours before the slot starts/)).toBeOnTheScreen();
});

it('writes to the support address of the server', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

  await contactSupport();

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:aide@example.test');
});

it('gives the address when no email app opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for mailto'));

  await contactSupport();

  expect(await screen.findByText(/Write to aide@example.test/)).toBeOnTheScreen();
});
