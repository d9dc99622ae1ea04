import { QueryClientProvider } from '@tanstack/react-query';
import { fireEventAsync, renderHook, screen, waitFor } from '@testing-library/react-native';

import { setOnline, setServerTime, setUpAppState } from '@/dev/test-utilities/app-state';
import { createConversation, createMessage } from '@/dev/test-utilities/fixtures/chat';
import { createPage, createUser } from '@/dev/test-utilities/fixtures/common';
import {
  createFarmRequest,
  createOffer,
  createPaidFarmOrder,
} from '@/dev/test-utilities/fixtures/farm-orders';
import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { runOutboxSenderInTests } from '@/dev/test-utilities/outbox';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { createMessagesQuery } from '@/hooks/chat/message-cache';
import { useFarmOrderSync } from '@/hooks/farm-orders/use-farm-order-sync';
import { orderKeys } from '@/hooks/orders/order-cache';
import { ConversationScreen } from '@/screens/chat/conversation-screen';
import type { FarmOrderStage, Order } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { queueOrderChange, useOutboxStore } from '@/stores/outbox-store';

import { FarmAnswerScreen } from './farm-answer-screen';
import { FarmOrdersScreen } from './farm-orders-screen';

const COMPLETION_ROUTE = 'POST /pro/farm-orders/order-1/complete';
const params = { conversationId: 'conversation-1', orderId: 'order-1' };
const request = createFarmRequest({ allowedActions: ['answer'] });
const paidOrder = createPaidFarmOrder({ allowedActions: ['complete'], pickupCode: undefined });
const completedOrder: Order = { ...paidOrder, status: 'handedOver', allowedActions: [] };
const answer = { lines: [{ productId: 'product-1', quantityThousandths: 2000 }], offers: [] };

const listEntries = () => useOutboxStore.getState().entries;

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function synchronizeOrders(
  ordersByStage: Partial<Record<FarmOrderStage, Order[]>>,
  user = createFarmOwner(),
) {
  setUpAppState({ user });
  const listOrders = mockApi('GET /pro/farm-orders', ({ query }) =>
    createPage(ordersByStage[query.stage as FarmOrderStage] ?? []),
  );
  mockApi(
    'GET /pro/handover-proposals',
    createPage([{ orderId: 'order-1', offers: [createOffer('farm')] }]),
  );
  const { unmount } = renderHook(useFarmOrderSync, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    // A request's messages start loading one render after its list has arrived.
    if (ordersByStage.toAnswer) {
      const { queryKey } = createMessagesQuery(params.conversationId);
      expect(queryClient.getQueryState(queryKey)?.status).toMatch(/success|error/);
    }
  });
  unmount();
  return listOrders;
}

it('loads no farm orders for a customer', async () => {
  expect(await synchronizeOrders({}, createUser())).not.toHaveBeenCalled();
});

describe('offline', () => {
  it('queues the answer to a request that was never opened', async () => {
    await synchronizeOrders({ toAnswer: [request] });
    setOnline(false);
    await renderScreen(ConversationScreen, { params });

    await pressButton('Accept');
    await pressButton('Yes, accept');

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  it("shows the customer's messages about a request", async () => {
    mockApi('GET /conversations/conversation-1', createConversation());
    mockApi('GET /conversations/conversation-1/messages', {
      items: [
        createMessage(1, { kind: 'orderCard', orderId: 'order-1' }),
        createMessage(2, { body: 'Bien mûres' }),
      ],
    });
    await synchronizeOrders({ toAnswer: [request] });
    setOnline(false);

    await renderScreen(ConversationScreen, { params });

    expect(screen.getByText(/Bien mûres/)).toBeOnTheScreen();
  });

  it('shows the quantities of an unsent answer', async () => {
    await synchronizeOrders({ toAnswer: [request] });
    setOnline(false);
    queueOrderChange(request, { kind: 'farmAnswer', answer });

    await renderScreen(ConversationScreen, { params });

    expect(screen.getByLabelText('Aubergine, 2 kg instead of 3 kg, 7.20 €')).toBeOnTheScreen();
  });

  it('moves a saved window that has started to the next week', async () => {
    await synchronizeOrders({ toAnswer: [request] });
    setOnline(false);
    setServerTime('2027-01-16T11:30:00Z');

    await renderScreen(FarmAnswerScreen, { params });

    expect(screen.getByText('Saturday 23 January, 08:00 – 12:00')).toBeOnTheScreen();
  });

  it('prefers the listed order to an older copy of its own', async () => {
    queryClient.setQueryData(orderKeys.detail('order-1'), request, { updatedAt: 1 });
    await synchronizeOrders({ toHandOver: [paidOrder] });
    setOnline(false);

    await renderScreen(ConversationScreen, { params });

    expect(screen.getByRole('button', { name: 'Mark as done' })).toBeOnTheScreen();
  });

  it('names the customer of an order whose conversation is not saved', async () => {
    await synchronizeOrders({ toHandOver: [paidOrder] });
    setOnline(false);

    await renderScreen(ConversationScreen, { params });

    expect(screen.getByRole('heading', { name: 'Maëlys' })).toBeOnTheScreen();
  });

  it('disables code validation', async () => {
    const handover = { optionId: 'option-farm', mode: 'farm' } as const;
    await synchronizeOrders({ toHandOver: [{ ...paidOrder, handover }] });
    setOnline(false);

    await renderScreen(ConversationScreen, { params });

    expect(screen.getByRole('button', { name: 'Validate the code' })).toBeDisabled();
  });

  it('queues one entry for a double tap', () => {
    queueOrderChange(paidOrder, { kind: 'farmCompletion' });
    queueOrderChange(paidOrder, { kind: 'farmCompletion' });

    expect(listEntries()).toHaveLength(1);
  });
});

describe('back online', () => {
  runOutboxSenderInTests();

  it.each([
    ['a lost response', () => mockNetworkError(COMPLETION_ROUTE, 'ETIMEDOUT')],
    ['a server fault', () => mockApiError(COMPLETION_ROUTE, 500, { code: 'internal_error' })],
  ])('repeats the client ID after %s', async (_, mockFailure) => {
    const firstAttempt = mockFailure();
    queueOrderChange(paidOrder, { kind: 'farmCompletion' });
    await waitFor(() => expect(firstAttempt).toHaveBeenCalled());

    const secondAttempt = mockApi(COMPLETION_ROUTE, completedOrder);
    await waitFor(() => expect(listEntries()).toEqual([]));

    expect(secondAttempt.mock.calls).toEqual([firstAttempt.mock.calls[0]]);
  });

  it('lists a delivered change even if the connection ends at once', async () => {
    await synchronizeOrders({ toHandOver: [paidOrder] });
    mockApi(COMPLETION_ROUTE, completedOrder);
    queueOrderChange(paidOrder, { kind: 'farmCompletion' });
    await waitFor(() => expect(listEntries()).toEqual([]));
    setOnline(false);

    await renderScreen(FarmOrdersScreen);

    expect(screen.getByRole('button', { name: /Maëlys/ })).toHaveTextContent(/Handed over/);
  });

  async function renderAnswerConflict(serverState: Partial<Order>) {
    mockApi('GET /pro/farm-orders', createPage([]));
    mockApi('GET /orders/order-1', { ...request, allowedActions: [], ...serverState });
    mockApiError('POST /pro/farm-orders/order-1/answer', 409, { code: 'invalid_transition' });
    queueOrderChange(request, { kind: 'farmAnswer', answer });
    await renderScreen(FarmOrdersScreen, { user: createFarmOwner() });
  }

  it.each([
    ['Maëlys cancelled the request.', { status: 'cancelled', statusReason: 'customerCancelled' }],
    ['This request went unanswered for 48 hours.', { status: 'requested' }],
    ['This request had already been answered from another phone.', { status: 'accepted' }],
  ] as const)('explains a conflict with "%s"', async (expectedText, serverState) => {
    await renderAnswerConflict(serverState);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('removes a conflict once it is acknowledged', async () => {
    await renderAnswerConflict({ status: 'accepted' });

    await pressButton('Got it');

    expect(screen.queryByText('Your answer to Maëlys was not applied')).not.toBeOnTheScreen();
  });

  it('offers to correct an answer whose window has passed', async () => {
    await synchronizeOrders({ toAnswer: [request] });
    mockApiError('POST /pro/farm-orders/order-1/answer', 400, {
      code: 'invalid_input',
      fields: { 'offers.0.window.start': { reason: 'in_past' } },
    });
    queueOrderChange(request, { kind: 'farmAnswer', answer });
    const { onNavigate } = await renderScreen(FarmOrdersScreen);

    await pressButton('Correct the answer');

    expect(onNavigate).toHaveBeenCalledWith('FarmAnswer', { orderId: 'order-1' });
  });
});
