import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFarmCatalog,
  createFarmOwner,
  createProduct,
} from '@/dev/test-utilities/fixtures/farms';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { FarmCatalog } from '@/services/api/generated';

import { ProductsScreen } from './products-screen';

function renderProducts(overrides: Partial<FarmCatalog> = {}) {
  mockApi('GET /pro/farm-catalog', createFarmCatalog(overrides));
  return renderScreen(ProductsScreen, { user: createFarmOwner() });
}

const findAvailabilitySwitch = () => screen.findByRole('switch', { name: 'Aubergine available' });

it('makes a product unavailable in one tap', async () => {
  const unavailableProduct = createProduct({ isAvailable: false });
  const setAvailability = mockApi('PUT /pro/products/product-1/availability', unavailableProduct);
  await renderProducts();

  fireEvent.press(await findAvailabilitySwitch());

  await waitFor(() =>
    expect(setAvailability.mock.lastCall?.[0].body).toEqual({ isAvailable: false }),
  );
});

it('shows the new availability before the server answers', async () => {
  mockApi('PUT /pro/products/product-1/availability', () => new Promise(() => {}));
  await renderProducts();

  fireEvent.press(await findAvailabilitySwitch());

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

it('restores the availability when the change fails', async () => {
  mockApiError('PUT /pro/products/product-1/availability', 500, { code: 'internal_error' });
  await renderProducts();

  fireEvent.press(await findAvailabilitySwitch());
  await screen.findByText(/Something went wrong/);

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

it('opens the form of a pressed product', async () => {
  const { onNavigate } = await renderProducts();

  fireEvent.press(await screen.findByRole('button', { name: /Aubergine/ }));

  expect(onNavigate).toHaveBeenCalledWith('EditProduct', { productId: 'product-1' });
});

it('leads to what an unlisted farm lacks', async () => {
  const { onNavigate } = await renderProducts({ unmetRequirements: ['handoverOption'] });
  await screen.findByText('It needs a handover option.');

  fireEvent.press(screen.getByRole('button', { name: 'Set up handover' }));

  expect(onNavigate).toHaveBeenCalledWith('HandoverSettings');
});
