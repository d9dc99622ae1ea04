import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createReview } from '@/dev/test-utilities/fixtures/feedback';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { StarCount } from '@/lib/feedback-schemas';

import { WriteReviewScreen } from './write-review-screen';

function renderForm(starCount?: StarCount) {
  return renderScreen(WriteReviewScreen, {
    params: { orderId: 'order-1', starCount },
    user: createUser(),
  });
}

function publishReview() {
  fireEvent.press(screen.getByRole('button', { name: 'Publish my review' }));
}

it('starts with the stars that were chosen on the order', async () => {
  await renderForm(4);

  expect(await screen.findByRole('radio', { name: '4 stars out of 5' })).toBeChecked();
});

it('publishes a rating without a comment and returns to the order', async () => {
  const request = mockApi('POST /orders/order-1/review', createReview());
  const { onGoBack } = await renderForm(4);

  fireEvent.press(screen.getByRole('radio', { name: '2 stars out of 5' }));
  publishReview();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(request).toHaveBeenCalledWith({ query: {}, body: { starCount: 2, body: '' } });
});

it('requires a rating', async () => {
  await renderForm();

  publishReview();

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

it('refuses a comment of more than 1000 characters', async () => {
  await renderForm(5);

  fireEvent.changeText(screen.getByLabelText('Your comment (optional)'), 'é'.repeat(1001));
  publishReview();

  expect(await screen.findByRole('alert', { name: /1000/ })).toBeOnTheScreen();
});
