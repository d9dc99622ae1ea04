import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FakeScreenBrightness } from '@/dev/stand-ins/fake-screen-brightness';
import { setOnline, setUpAppState } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createPaidFarmOrder } from '@/dev/test-utilities/fixtures/farm-orders';
import { createFinishedOrder, createPaidOrder } from '@/dev/test-utilities/fixtures/orders';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { applyOrderUpdate } from '@/hooks/orders/order-cache';
import type { Order } from '@/services/api/generated';

import { OrderDetailScreen } from './order-detail-screen';

const BUTTON_NAME = 'Send the code to someone';

async function renderOfflineOrder(order: Order = createPaidOrder()) {
  const services = {
    screenBrightness: new FakeScreenBrightness(),
    shareSheet: { shareText: jest.fn(async (_text: string) => {}), shareFile: jest.fn() },
  };
  setUpAppState({ user: createUser() });
  await applyOrderUpdate(order);
  setOnline(false);
  await renderScreen(OrderDetailScreen, { params: { orderId: order.id }, services });
  return services;
}

async function shareCode(order: Order) {
  const { shareSheet } = await renderOfflineOrder(order);
  await fireEventAsync.press(screen.getByRole('button', { name: BUTTON_NAME }));
  return shareSheet.shareText.mock.lastCall?.[0];
}

beforeEach(() => focusManager.setFocused(true));

it('shares the code with the dated slot and the address', async () => {
  expect(await shareCode(createPaidOrder())).toContain(
    'Pickup code: 482 913\nWhen: Tuesday 12 January, 18:00 – 19:00\nWhere: 12 place des Palmistes, Cayenne',
  );
});

it('names the relay point of a farm order', async () => {
  expect(await shareCode(createPaidFarmOrder())).toContain('Where: Relais du Marché, 12 place');
});

it('has no code to share after the pickup', async () => {
  await renderOfflineOrder(createFinishedOrder());

  expect(screen.queryByRole('button', { name: BUTTON_NAME })).not.toBeOnTheScreen();
});

it('maximizes the brightness while the QR code shows', async () => {
  const { screenBrightness } = await renderOfflineOrder();

  expect(screenBrightness.isMaximized).toBe(true);
});

it.each([
  ['on leaving', () => fireEventAsync.press(screen.getByRole('button', { name: 'Back' }))],
  ['in the background', () => act(async () => focusManager.setFocused(false))],
  ['after the pickup', () => act(() => applyOrderUpdate(createFinishedOrder()))],
])('restores the brightness %s', async (_, hideCode) => {
  const { screenBrightness } = await renderOfflineOrder();

  await hideCode();

  expect(screenBrightness.isMaximized).toBe(false);
});
