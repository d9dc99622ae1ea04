import { fireEvent, screen } from '@testing-library/react-native';

import { createPage } from '@/dev/test-utilities/fixtures/common';
import { createReview } from '@/dev/test-utilities/fixtures/feedback';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Review } from '@/services/api/generated';

import { ReceivedReviewsScreen } from './received-reviews-screen';

const answeredReview = createReview({
  reply: { body: 'Merci', createdAt: '2027-01-12T18:00:00Z' },
});

function renderReviews(reviews: Review[]) {
  mockApi('GET /pro/reviews', createPage(reviews));
  return renderScreen(ReceivedReviewsScreen, { user: createShopUser() });
}

it('shows a reply below its review once it is sent', async () => {
  mockApi('POST /pro/reviews/review-1/reply', answeredReview);
  await renderReviews([createReview()]);
  fireEvent.press(await screen.findByRole('button', { name: 'Reply to Maëlys' }));
  mockApi('GET /pro/reviews', createPage([answeredReview]));

  fireEvent.changeText(screen.getByLabelText('Your reply'), 'Merci');
  fireEvent.press(screen.getByRole('button', { name: 'Send the reply' }));

  expect(await screen.findByText('Reply from Fournil des Palmistes')).toBeOnTheScreen();
});

it('offers no second reply', async () => {
  await renderReviews([answeredReview]);
  await screen.findByText('Merci');

  expect(screen.queryByRole('button', { name: 'Reply to Maëlys' })).not.toBeOnTheScreen();
});

it('offers to report a review', async () => {
  await renderReviews([createReview()]);

  expect(await screen.findByRole('button', { name: 'Report this review' })).toBeOnTheScreen();
});

it('does not offer its author to report the reply', async () => {
  await renderReviews([answeredReview]);
  await screen.findByText('Merci');

  expect(screen.queryByRole('button', { name: 'Report this reply' })).not.toBeOnTheScreen();
});

it('says that there is no review yet', async () => {
  await renderReviews([]);

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});
