import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  createFarmCatalog,
  createFarmOwner,
  createProduct,
} from '@/dev/test-utilities/fixtures/farms';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { EditProductScreen, NewProductScreen } from './product-form-screens';

const user = createFarmOwner();
const pressSave = async () =>
  fireEventAsync.press(await screen.findByRole('button', { name: 'Save' }));

function renderEditForm(productId = 'product-1') {
  mockApi('GET /pro/farm-catalog', createFarmCatalog());
  return renderScreen(EditProductScreen, { user, params: { productId } });
}

it.each(['Add a photo.', 'Give the product a name.'])(
  'answers an empty form with "%s"',
  async (expectedError) => {
    await renderScreen(NewProductScreen, { user });

    await pressSave();

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  },
);

it('requires a date for a pre-order', async () => {
  await renderEditForm();
  fireEvent.press(await screen.findByRole('switch', { name: /Pre-order/ }));

  await pressSave();

  expect(await screen.findByText('Choose the first handover day.')).toBeOnTheScreen();
});

it('saves the chosen unit and the typed price', async () => {
  const updateProduct = mockApi('PUT /pro/products/product-1', createProduct());
  const { onGoBack } = await renderEditForm();
  fireEvent.press(await screen.findByRole('radio', { name: 'By the bunch' }));
  fireEvent.changeText(screen.getByLabelText('Price per bunch'), '2,4');

  await pressSave();
  await waitFor(() => expect(onGoBack).toHaveBeenCalled());

  expect(updateProduct.mock.lastCall?.[0].body).toEqual({
    name: 'Aubergine',
    unit: 'bunch',
    unitPriceCents: 240,
    photoId: 'photo-1',
    isAvailable: true,
  });
});

it('keeps the typed name when the save fails', async () => {
  mockApiError('PUT /pro/products/product-1', 500, { code: 'internal_error' });
  await renderEditForm();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Aubergine longue');

  await pressSave();
  await screen.findByText(/Something went wrong/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aubergine longue');
});

it('asks before discarding changes', async () => {
  await renderEditForm();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Aubergine longue');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('says so when the product no longer exists', async () => {
  await renderEditForm('product-9');

  expect(await screen.findByText('This product was removed')).toBeOnTheScreen();
});
