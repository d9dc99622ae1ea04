import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeBackButton } from '@/dev/stand-ins/fake-back-button';
import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createPage } from '@/dev/test-utilities/fixtures/common';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { HomeScreen } from './home-screen';

it.each(['Search and filter', 'Map'])('closes what the button "%s" opened', async (name) => {
  const backButton = new FakeBackButton();
  mockApi('GET /baskets', createPage([createBasket()]));
  await renderScreen(HomeScreen, { services: { backButton } });
  await screen.findByText('Panier boulangerie');
  fireEvent.press(screen.getByRole('button', { name }));

  act(() => backButton.emitPress());

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
