import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import {
  createFarmOwner,
  createFarmProfile,
  createHandoverOption,
  createProduct,
  createRelayPoint,
} from '@/dev/test-utilities/fixtures/farms';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { FarmCatalog } from '@/services/api/generated';
import { setDraftQuantity } from '@/stores/request-draft-store';

import { PartnerScreen } from './partner-screen';

const params = { partnerId: 'farm-1' };
const aubergine = createProduct();
const pineapple = createProduct({
  id: 'product-2',
  name: 'Ananas',
  unit: 'piece',
  unitPriceCents: 350,
});
const requestedOrder = { id: 'order-1', area: 'farm', farm: { conversationId: 'conversation-1' } };

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function renderFarmerPage(catalog: Partial<FarmCatalog> = {}, user = createUser()) {
  mockApi(
    'GET /partners/farm-1',
    createFarmProfile({ products: [aubergine, pineapple], ...catalog }),
  );
  const callbacks = await renderScreen(PartnerScreen, { params, user });
  await screen.findByRole('heading', { name: 'Les Jardins de Cacao' });
  return callbacks;
}

describe('content', () => {
  it.each([
    ['unit price', '3.60 € / kg'],
    ['handover fee', 'Farm: free'],
    ['weekly window', 'Saturday · 08:00 – 12:00'],
    ['legal identity', 'Sold by EARL des Jardins · SIRET 73282932000074'],
  ])('shows the %s', async (_name, expectedText) => {
    await renderFarmerPage();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the date of a pre-order', async () => {
    await renderFarmerPage({ products: [createProduct({ availableFrom: '2027-02-01' })] });

    expect(screen.getByText('Pre-order · from 1 February')).toBeOnTheScreen();
  });

  it('offers no quantity for an unavailable product', async () => {
    await renderFarmerPage({ products: [createProduct({ isAvailable: false }), pineapple] });

    expect(screen.queryByRole('button', { name: 'Add Aubergine' })).not.toBeOnTheScreen();
  });

  it('shows the lowest of several relay fees', async () => {
    const handoverOptions = [200, 150].map((feeCents) =>
      createHandoverOption({
        id: `option-${feeCents}`,
        mode: 'relay',
        relayPoint: createRelayPoint(),
        feeCents,
      }),
    );
    await renderFarmerPage({ handoverOptions });

    expect(screen.getByText('Relay: from 1.50 €')).toBeOnTheScreen();
  });

  it('warns when the farm does not deliver to the customer’s municipality', async () => {
    const delivery = createHandoverOption({
      mode: 'delivery',
      deliveryMunicipalityCodes: ['97310'],
    });
    await renderFarmerPage({ handoverOptions: [delivery] });

    expect(screen.getByText('No delivery to Cayenne')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('moves a weight by half a kilogram', async () => {
    await renderFarmerPage();

    pressButton('Add Aubergine');
    pressButton('Increase: Aubergine');
    pressButton('Increase: Aubergine');

    expect(screen.getByText('1.5 kg')).toBeOnTheScreen();
  });

  it('estimates the goods without fees', async () => {
    setDraftQuantity('farm-1', aubergine, 3000);
    setDraftQuantity('farm-1', pineapple, 2000);
    await renderFarmerPage();

    expect(screen.getByText('17.80 €')).toBeOnTheScreen();
  });

  it('says that a pre-order delays the whole order', async () => {
    await renderFarmerPage({ products: [createProduct({ availableFrom: '2027-02-01' })] });

    pressButton('Add Aubergine');

    expect(screen.getByText(/whole order is handed over from 1 February/)).toBeOnTheScreen();
  });

  it.each([
    ['is unavailable', [createProduct({ isAvailable: false }), pineapple]],
    ['was removed', [pineapple]],
    ['has another unit', [createProduct({ unit: 'piece' }), pineapple]],
  ])('names a drafted product that %s', async (_name, products) => {
    setDraftQuantity('farm-1', aubergine, 1500);
    await renderFarmerPage({ products });

    expect(screen.getByText(/Aubergine is no longer available/)).toBeOnTheScreen();
  });
});

describe('Send request', () => {
  beforeEach(() => setDraftQuantity('farm-1', aubergine, 3000));

  it('sends only the lines that are still available', async () => {
    const requestOrder = mockApi('POST /farm-orders', requestedOrder);
    setDraftQuantity('farm-1', pineapple, 2000);
    await renderFarmerPage({ products: [aubergine] });

    pressButton('Send request');
    await screen.findByText('Choose at least one product');

    expect(requestOrder.mock.lastCall?.[0].body).toMatchObject({
      farmId: 'farm-1',
      lines: [{ productId: 'product-1', quantityThousandths: 3000 }],
    });
  });

  it('opens the conversation', async () => {
    mockApi('POST /farm-orders', requestedOrder);
    const { onNavigate } = await renderFarmerPage();

    pressButton('Send request');

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('Conversation', { conversationId: 'conversation-1' }),
    );
  });

  it('repeats the same request after a timeout', async () => {
    const timedOutRequest = mockNetworkError('POST /farm-orders', 'ETIMEDOUT');
    await renderFarmerPage();
    pressButton('Send request');
    await screen.findByText('This is taking too long. Try again.');
    const repeatedRequest = mockApi('POST /farm-orders', requestedOrder);

    pressButton('Send request');
    await screen.findByText('Choose at least one product');

    expect(repeatedRequest.mock.lastCall).toEqual(timedOutRequest.mock.lastCall);
  });

  it('names the product for which the server refuses the request', async () => {
    mockApiError('POST /farm-orders', 409, { code: 'product_unavailable' });
    await renderFarmerPage();
    mockApi('GET /partners/farm-1', createFarmProfile({ products: [pineapple] }));

    pressButton('Send request');

    expect(await screen.findByText(/Aubergine is no longer available/)).toBeOnTheScreen();
  });

  it('opens sign-in without an account', async () => {
    mockApi('GET /partners/farm-1', createFarmProfile());
    const { onNavigate } = await renderScreen(PartnerScreen, { params });

    fireEvent.press(await screen.findByRole('button', { name: 'Send request' }));

    expect(onNavigate).toHaveBeenCalledWith('SignIn');
  });
});

describe('disabled Send request', () => {
  async function expectDisabledReason(expectedReason: string) {
    expect(await screen.findAllByText(expectedReason)).not.toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  }

  it('explains an empty draft', async () => {
    await renderFarmerPage();

    await expectDisabledReason('Choose at least one product');
  });

  it('explains being offline', async () => {
    await renderFarmerPage();
    pressButton('Add Aubergine');

    setOnline(false);

    await expectDisabledReason('Unavailable offline');
  });

  it('explains the farmer’s own farm', async () => {
    await renderFarmerPage({}, createFarmOwner());

    await expectDisabledReason('You cannot order your own offers.');
  });

  it('explains unavailable payments', async () => {
    mockApi('GET /capabilities', { paymentsAvailable: false });
    await renderFarmerPage();

    await expectDisabledReason('Payment is unavailable at the moment.');
  });

  it('explains a farm that is not listed', async () => {
    await renderFarmerPage({ handoverOptions: [], unmetRequirements: ['handoverOption'] });

    await expectDisabledReason('Closed to requests for now');
  });
});
