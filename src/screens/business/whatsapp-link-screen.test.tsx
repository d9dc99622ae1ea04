import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ProMenu } from '@/components/pro/pro-menu';
import { createBusinessOwner } from '@/dev/test-utilities/fixtures/business';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { WhatsAppLink } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';

import { WhatsAppLinkScreen } from './whatsapp-link-screen';

const pendingCode = {
  code: '048213',
  expiresAt: '2027-01-12T18:14:59Z',
  recipientNumber: '+33 6 39 98 09 73',
  chatUrl: 'https://wa.me/33639980973?text=Katouri%20048213',
};

function renderLink(link: WhatsAppLink) {
  mockApi('GET /pro/whatsapp', link);
  return renderScreen(WhatsAppLinkScreen, { user: createBusinessOwner() });
}

it('shows a new code with its countdown', async () => {
  mockApi('POST /pro/whatsapp/code', { isLinked: false, pendingCode });
  await renderLink({ isLinked: false });

  fireEvent.press(await screen.findByRole('button', { name: 'Get a code' }));

  expect(await screen.findByText('048 213')).toBeVisible();
  expect(screen.getByText(/expires in 14 min/)).toBeVisible();
});

it('opens WhatsApp with the code filled in', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await renderLink({ isLinked: false, pendingCode });

  fireEvent.press(await screen.findByRole('button', { name: 'Open WhatsApp' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://wa.me/33639980973?text=Katouri%20048213');
});

it('offers a new code in place of an expired one', async () => {
  await renderLink({
    isLinked: false,
    pendingCode: { ...pendingCode, expiresAt: '2027-01-12T17:59:00Z' },
  });

  expect(await screen.findByRole('button', { name: 'Get a new code' })).toBeVisible();
});

it('unlinks after a confirmation', async () => {
  mockApi('DELETE /pro/whatsapp');
  await renderLink({ isLinked: true, phoneNumber: '+594 694 20 12 34' });

  fireEvent.press(await screen.findByRole('button', { name: 'Unlink this number' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Unlink' }));

  expect(await screen.findByRole('button', { name: 'Get a code' })).toBeVisible();
});

it.each([true, false])(
  'has a menu row only if whatsAppAvailable (%p)',
  async (whatsAppAvailable) => {
    queryClient.setQueryData(['capabilities'], { whatsAppAvailable });

    await renderScreen(() => <ProMenu salesRoutes={[]} />, { user: createBusinessOwner() });

    expect(screen.queryByText('WhatsApp link') !== null).toBe(whatsAppAvailable);
  },
);
