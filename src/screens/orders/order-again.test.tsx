import { fireEventAsync, screen } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createPaidFarmOrder } from '@/dev/test-utilities/fixtures/farm-orders';
import { createFarmProfile, createProduct } from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { PartnerScreen } from '@/screens/partner/partner-screen';
import type { Order, Product } from '@/services/api/generated';
import { setDraftQuantity } from '@/stores/request-draft-store';

import { OrderDetailScreen } from './order-detail-screen';

/** 3 kg of aubergines were requested, at 3.60 €. */
const pastOrder = createPaidFarmOrder({
  status: 'handedOver',
  isActive: false,
  pickupCode: undefined,
});

async function renderOrder(order: Order) {
  mockApi('GET /orders/order-1', order);
  const result = await renderScreen(OrderDetailScreen, {
    params: { orderId: 'order-1' },
    user: createUser(),
  });
  await screen.findByRole('button', { name: 'Open the conversation' });
  return result;
}

/** Presses "Order again", then renders the farmer page that it opens. */
async function repeatOrder(products: Product[]) {
  mockApi('GET /partners/farm-1', createFarmProfile({ products }));
  const { onNavigate } = await renderOrder(pastOrder);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Order again' }));
  await screen.unmountAsync();
  await renderScreen(PartnerScreen, { params: onNavigate.mock.lastCall[1] });
}

it("requests the same quantity at today's price", async () => {
  await repeatOrder([createProduct({ unitPriceCents: 500 })]);

  expect((await screen.findAllByText('15.00 €'))[0]).toBeOnTheScreen();
});

it.each([
  ['removed', createProduct({ id: 'product-2', name: 'Ananas' })],
  ['unavailable', createProduct({ isAvailable: false })],
  ['sold in another unit', createProduct({ unit: 'piece' })],
])('names a product that is %s', async (_, product) => {
  await repeatOrder([product]);

  expect(await screen.findByText(/^Aubergine is no longer available/)).toBeOnTheScreen();
});

it('keeps the other products of an unsent draft', async () => {
  const okra = createProduct({ id: 'product-2', name: 'Gombo', unitPriceCents: 100 });
  setDraftQuantity('farm-1', okra, 1000);
  setDraftQuantity('farm-1', createProduct(), 500);

  await repeatOrder([createProduct(), okra]);

  expect(await screen.findByText('11.80 €')).toBeOnTheScreen();
});

it('is not offered for an active order', async () => {
  await renderOrder(createPaidFarmOrder());

  expect(screen.queryByRole('button', { name: 'Order again' })).not.toBeOnTheScreen();
});
