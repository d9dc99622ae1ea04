import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setServerTime } from '@/dev/test-utilities/app-state';
import { createShopProfile } from '@/dev/test-utilities/fixtures/baskets';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { AppServices } from '@/services/app-services';

import { PartnerScreen } from './partner-screen';

async function renderShopPage(services?: Partial<AppServices>) {
  mockApi('GET /partners/partner-1', createShopProfile());
  const params = { partnerId: 'partner-1' };
  const result = await renderScreen(PartnerScreen, { params, user: createUser(), services });
  await screen.findByRole('heading', { name: 'Fournil des Palmistes' });
  return result;
}

it('opens a live basket', async () => {
  const { onNavigate } = await renderShopPage();

  fireEvent.press(screen.getByRole('button', { name: /^Panier boulangerie/ }));

  expect(onNavigate).toHaveBeenCalledWith('BasketDetail', { basketId: 'basket-1' });
});

it('suggests following the shop once its last basket has ended', async () => {
  await renderShopPage();

  setServerTime('2027-01-12T22:00:01Z');

  expect(screen.getByText(/^No baskets right now/)).toBeOnTheScreen();
});

it('shows the address without a map token', async () => {
  await renderShopPage({ map: undefined });

  expect(screen.getByText('12 place des Palmistes')).toBeOnTheScreen();
});

it('opens the conversation with the shop', async () => {
  mockApi('POST /conversations', { id: 'conversation-1' });
  const { onNavigate } = await renderShopPage();

  fireEvent.press(screen.getByRole('button', { name: 'Write to the shop' }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Conversation', { conversationId: 'conversation-1' }),
  );
});
