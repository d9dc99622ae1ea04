import { fireEventAsync, screen } from '@testing-library/react-native';

import { setServerTime } from '@/dev/test-utilities/app-state';
import { createPage } from '@/dev/test-utilities/fixtures/common';
import { createFarmLine, createPaidFarmOrder } from '@/dev/test-utilities/fixtures/farm-orders';
import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { ErrorResponse, mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { FarmOrder } from '@/lib/farm-orders';
import type { FarmOrderLine, Order } from '@/services/api/generated';
import { queueOrderChange } from '@/stores/outbox-store';

import { HarvestListScreen } from './harvest-list-screen';

const shareSheet = { shareText: jest.fn(async (_text: string) => {}), shareFile: jest.fn() };
const relayOrder = createPaidFarmOrder();
const sundayWindow = { start: '2027-01-17T11:00:00Z', end: '2027-01-17T15:00:00Z' };

/** Like `relayOrder`, but for 1.25 kg instead of 2 kg. */
function createSecondOrder(overrides: Partial<FarmOrder> = {}, line: Partial<FarmOrderLine> = {}) {
  const lines = [createFarmLine({ acceptedThousandths: 1250, ...line })];
  return createPaidFarmOrder({
    id: 'order-2',
    customerName: 'Ruddy',
    farm: { ...relayOrder.farm, lines },
    ...overrides,
  });
}

function renderHarvest(...orders: Order[]) {
  mockApi('GET /pro/farm-orders', createPage(orders));
  return renderScreen(HarvestListScreen, { user: createFarmOwner(), services: { shareSheet } });
}

async function listTotals() {
  const rows = await screen.findAllByRole('group', { name: /orders?$/ });
  return rows.map((row) => row.props['aria-label'].replace(/\s/g, ' '));
}

it('adds up the accepted quantities of a product', async () => {
  await renderHarvest(relayOrder, createSecondOrder());

  expect(await listTotals()).toEqual(['Aubergine, 3.25 kg, 2 orders']);
});

it('keeps the units of one product apart', async () => {
  await renderHarvest(
    relayOrder,
    createSecondOrder({}, { unit: 'piece', acceptedThousandths: 3000 }),
  );

  expect(await listTotals()).toEqual(['Aubergine, 2 kg, 1 order', 'Aubergine, 3 pieces, 1 order']);
});

it('leaves out a line that the farmer declined', async () => {
  await renderHarvest(relayOrder, createSecondOrder({}, { acceptedThousandths: 0 }));

  expect(await listTotals()).toEqual(['Aubergine, 2 kg, 1 order']);
});

it('leaves out an order that is marked as done but not sent yet', async () => {
  queueOrderChange(relayOrder, { kind: 'farmCompletion' });

  await renderHarvest(relayOrder, createSecondOrder());

  expect(await listTotals()).toEqual(['Aubergine, 1.25 kg, 1 order']);
});

it('cuts days in Cayenne', async () => {
  const window = { start: '2027-01-17T00:30:00Z', end: '2027-01-17T01:30:00Z' };

  await renderHarvest(relayOrder, createSecondOrder({ window }));

  expect(await listTotals()).toEqual(['Aubergine, 3.25 kg, 2 orders']);
});

it('shows the selected day', async () => {
  await renderHarvest(relayOrder, createSecondOrder({ window: sundayWindow }));

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Sunday 17 January' }));

  expect(await listTotals()).toEqual(['Aubergine, 1.25 kg, 1 order']);
});

it('opens on the next handover day, not on an overdue one', async () => {
  setServerTime('2027-01-17T09:00:00Z');

  await renderHarvest(relayOrder, createSecondOrder({ window: sundayWindow }));

  expect(await screen.findByRole('radio', { name: 'Today' })).toBeChecked();
});

it('adds up every page of orders', async () => {
  mockApi('GET /pro/farm-orders', ({ query }) =>
    query.cursor ? createPage([createSecondOrder()]) : createPage([relayOrder], 'cursor-1'),
  );

  await renderScreen(HarvestListScreen);

  expect(await listTotals()).toEqual(['Aubergine, 3.25 kg, 2 orders']);
});

it('shows no total if a page fails to load', async () => {
  mockApi('GET /pro/farm-orders', ({ query }) => {
    if (query.cursor) throw new ErrorResponse(500, { code: 'internal_error' });
    return createPage([relayOrder], 'cursor-1');
  });

  await renderScreen(HarvestListScreen);
  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.queryByText('To harvest')).not.toBeOnTheScreen();
});

it('shares the totals and one packing list per destination as text', async () => {
  const handover = {
    optionId: 'option-delivery',
    mode: 'delivery',
    landmark: 'Portail bleu',
  } as const;
  await renderHarvest(relayOrder, createSecondOrder({ handover }));

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Share the list' }));

  expect(shareSheet.shareText.mock.lastCall?.[0].split('\n')).toEqual([
    'Harvest for Saturday 16 January',
    '• Aubergine: 3.25\u00a0kg',
    '',
    'RELAIS DU MARCHÉ',
    '12 place des Palmistes, Cayenne',
    'Maëlys, 08:00 – 12:00',
    '• Aubergine: 2\u00a0kg',
    '',
    'DELIVERY',
    'Ruddy, 08:00 – 12:00',
    '12 place des Palmistes, Cayenne',
    'Portail bleu',
    '• Aubergine: 1.25\u00a0kg',
  ]);
});

it('leads to the orders when nothing is paid', async () => {
  const { onNavigate } = await renderHarvest();

  await fireEventAsync.press(await screen.findByRole('button', { name: 'See the orders' }));

  expect(onNavigate).toHaveBeenCalledWith('FarmOrders');
});
