import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFarmRequest, createOffer } from '@/dev/test-utilities/fixtures/farm-orders';
import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { FarmDashboard } from './farm-dashboard';

function renderDashboard() {
  mockApi('GET /pro/farm-dashboard', {
    toAnswerCount: 1,
    awaitingPaymentCount: 2,
    toHandOverCount: 3,
    requests: [createFarmRequest({ allowedActions: ['answer'] })],
    handovers: [],
  });
  return renderScreen(FarmDashboard, { user: createFarmOwner() });
}

it.each(['1 to answer', '2 unpaid', '3 to hand over'])('counts %s', async (expectedLabel) => {
  await renderDashboard();

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows the deadline of a request', async () => {
  await renderDashboard();

  expect(await screen.findByText('Answer by Thursday 14 January at 15:00')).toBeOnTheScreen();
});

it('leads to the next handovers on a day without any', async () => {
  const { onNavigate } = await renderDashboard();

  await fireEventAsync.press(await screen.findByRole('button', { name: /^Nothing to hand over/ }));

  expect(onNavigate).toHaveBeenCalledWith('FarmOrders');
});

it('accepts a request in two taps', async () => {
  await renderDashboard();
  mockApi('GET /pro/farm-orders/order-1/handover-proposal', { offers: [createOffer('farm')] });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Accept' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Yes, accept' }));

  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

it('leads to the handover settings when no option serves the customer', async () => {
  const { onNavigate } = await renderDashboard();
  mockApi('GET /pro/farm-orders/order-1/handover-proposal', { offers: [] });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Accept' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Set up handover' }));

  expect(onNavigate).toHaveBeenCalledWith('HandoverSettings');
});

it('opens the inbox from the header', async () => {
  const { onNavigate } = await renderDashboard();
  await screen.findByLabelText('1 to answer');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Messages' }));

  expect(onNavigate).toHaveBeenCalledWith('Inbox');
});
