import { fireEvent, screen } from '@testing-library/react-native';

import { createShopProfile } from '@/dev/test-utilities/fixtures/baskets';
import { createPage } from '@/dev/test-utilities/fixtures/common';
import { createReview } from '@/dev/test-utilities/fixtures/feedback';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { PartnerScreen } from './partner-screen';

async function renderRatedShop() {
  const rating = { averageTenths: 47, reviewCount: 3 };
  const reviews = ['First', 'Second', 'Third'].map((body) => createReview({ id: body, body }));
  mockApi('GET /partners/shop-1', { ...createShopProfile(), id: 'shop-1', rating });
  mockApi('GET /partners/shop-1/reviews', createPage(reviews));
  const result = await renderScreen(PartnerScreen, { params: { partnerId: 'shop-1' } });
  await screen.findByText('First');
  return result;
}

it('shows the rating below the name', async () => {
  await renderRatedShop();

  expect(screen.getByText(/^Cayenne.* · 4\.7 out of 5 \(3 reviews\)$/)).toBeOnTheScreen();
});

it('previews the two latest reviews', async () => {
  await renderRatedShop();

  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('Third')).not.toBeOnTheScreen();
});

it('opens the list of all reviews', async () => {
  const { onNavigate } = await renderRatedShop();

  fireEvent.press(screen.getByRole('button', { name: 'See all 3 reviews' }));

  expect(onNavigate).toHaveBeenCalledWith('PartnerReviews', { partnerId: 'shop-1' });
});
