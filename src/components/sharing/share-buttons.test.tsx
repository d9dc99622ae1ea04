import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createFarmProfile } from '@/dev/test-utilities/fixtures/farms';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { getAppServices } from '@/services/app-services';

import { ShareBasketButton, SharePartnerButton } from './share-buttons';

async function renderButton(button: ReactElement) {
  await renderScreen(() => button);
  return { shareText: jest.spyOn(getAppServices().shareSheet, 'shareText').mockResolvedValue() };
}

const pressShare = () => fireEvent.press(screen.getByRole('button', { name: 'Share' }));

it('shares the prices and the link of a basket', async () => {
  const { shareText } = await renderButton(<ShareBasketButton basket={createBasket()} />);

  pressShare();

  expect(shareText).toHaveBeenCalledWith(
    'Panier boulangerie for 6.00\u00a0€ instead of 10.00\u00a0€, at Fournil des Palmistes\nhttps://katouri.test/baskets/basket-1',
  );
});

it('shares the name and the link of a partner', async () => {
  const { shareText } = await renderButton(<SharePartnerButton partner={createFarmProfile()} />);

  pressShare();

  expect(shareText).toHaveBeenCalledWith(
    'Les Jardins de Cacao is on Katouri\nhttps://katouri.test/partners/farm-1',
  );
});

it('says so when the share sheet fails', async () => {
  const { shareText } = await renderButton(<ShareBasketButton basket={createBasket()} />);
  shareText.mockRejectedValue(new Error('no activity'));

  pressShare();

  expect(await screen.findByText('Sharing could not start. Try again.')).toBeOnTheScreen();
});
