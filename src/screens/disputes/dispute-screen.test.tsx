import { fireEvent, screen } from '@testing-library/react-native';

import { createPhoto, createUser } from '@/dev/test-utilities/fixtures/common';
import { createDispute } from '@/dev/test-utilities/fixtures/feedback';
import { createShopUser } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { Dispute } from '@/services/api/generated';
import { getSessionToken } from '@/stores/session-store';

import { DisputeScreen } from './dispute-screen';

const partialRefund = {
  status: 'partiallyRefunded',
  refundedCents: 200,
  decidedAt: '2027-01-12T12:00:00Z',
  decisionNote: 'Un tiers manquait.',
} as const;

async function renderDispute(overrides: Partial<Dispute>, user = createUser()) {
  mockApi('GET /orders/order-1/dispute', createDispute(overrides));
  await renderScreen(DisputeScreen, { params: { orderId: 'order-1' }, user });
  await screen.findByText('Le pain était rassis.');
}

function sendReply() {
  fireEvent.press(screen.getByRole('button', { name: 'Reply' }));
  fireEvent.changeText(screen.getByLabelText('Your reply'), 'Nos excuses.');
  fireEvent.press(screen.getByRole('button', { name: 'Send the reply' }));
}

it('offers the customer no reply', async () => {
  await renderDispute({});

  expect(screen.queryByRole('button', { name: 'Reply' })).not.toBeOnTheScreen();
});

it('tells the customer the refunded amount and its reason', async () => {
  await renderDispute(partialRefund);

  expect(screen.getByText(/^2\.00 € refunded to your card/)).toBeOnTheScreen();
  expect(screen.getByText('Un tiers manquait.')).toBeOnTheScreen();
});

it('tells the partner what is deducted', async () => {
  await renderDispute(partialRefund, createShopUser());

  expect(screen.getByText(/2\.00 € back, deducted from your share/)).toBeOnTheScreen();
});

it('loads the photo with the token and keeps it off the disk', async () => {
  await renderDispute({ photo: createPhoto() });

  const [image] = screen.UNSAFE_getAllByProps({ cachePolicy: 'memory' });

  expect(image?.props.source.headers).toEqual({ Authorization: `Bearer ${getSessionToken()}` });
});

it('shows the reply that the partner has sent', async () => {
  await renderDispute({ canReply: true }, createShopUser());
  const dispute = createDispute({
    reply: { body: 'Nos excuses.', createdAt: '2027-01-12T18:00:00Z' },
  });
  mockApi('POST /pro/disputes/order-1/reply', dispute);
  mockApi('GET /orders/order-1/dispute', dispute);

  sendReply();

  expect(await screen.findByText('Nos excuses.')).toBeOnTheScreen();
});

it('explains that a decision came before the reply', async () => {
  mockApiError('POST /pro/disputes/order-1/reply', 409, { code: 'dispute_decided' });
  await renderDispute({ canReply: true }, createShopUser());

  sendReply();

  expect(await screen.findByText(/Katouri has already decided/)).toBeOnTheScreen();
});
