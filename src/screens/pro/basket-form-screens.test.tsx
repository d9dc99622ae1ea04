import { fireEventAsync, screen } from '@testing-library/react-native';

import { setOnline, setServerTime } from '@/dev/test-utilities/app-state';
import { createShopBasket } from '@/dev/test-utilities/fixtures/shop';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { CopyBasketScreen, EditBasketScreen, NewBasketScreen } from './basket-form-screens';

const pressControl = (role: string, name: string) =>
  fireEventAsync.press(screen.getByRole(role, { name }));
const typeText = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

async function renderFilledForm(Screen = CopyBasketScreen, basket = createShopBasket()) {
  mockApi('GET /pro/baskets/basket-1', basket);
  const navigation = await renderScreen(Screen, { params: { basketId: 'basket-1' } });
  await screen.findByLabelText('Title');
  return navigation;
}

/** Returns the body of the request. */
async function submitNewBasket(buttonName = 'Publish the basket') {
  const createBasket = mockApi('POST /pro/baskets', createShopBasket());
  await pressControl('button', buttonName);
  await screen.findByText(/^(Basket published|Draft saved)/);
  return createBasket.mock.lastCall?.[0].body;
}

it('names the maximum price while the discount is too small', async () => {
  await renderScreen(NewBasketScreen);

  await typeText('Original value', '10');
  await typeText('Selling price', '8');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The discount must be at least 30 %: 7.00 € at most.',
  );
});

it('clears the discount message when the original value rises', async () => {
  await renderFilledForm();
  await typeText('Selling price', '8');
  await screen.findByRole('alert');

  await typeText('Original value', '12');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('names every invalid field beside the submit button', async () => {
  await renderScreen(NewBasketScreen);

  await pressControl('button', 'Publish the basket');

  expect(
    await screen.findByText(
      'To correct: photo, title, original value, selling price, category, possible allergens.',
    ),
  ).toBeOnTheScreen();
});

it('saves a draft', async () => {
  await renderFilledForm();

  expect(await submitNewBasket('Save as a draft')).toMatchObject({ status: 'draft' });
});

it('repeats the client ID of a publication that got no response', async () => {
  const lostRequest = mockNetworkError('POST /pro/baskets');
  await renderFilledForm();
  await pressControl('button', 'Publish the basket');
  await screen.findByRole('alert');

  const retryBody = await submitNewBasket();

  expect(retryBody).toHaveProperty('clientId');
  expect(retryBody).toEqual(lostRequest.mock.lastCall?.[0].body);
});

it('sends an empty list for "No allergens"', async () => {
  await renderFilledForm();

  await pressControl('checkbox', 'No allergens');

  expect(await submitNewBasket()).toMatchObject({ allergens: [] });
});

it('starts "Now" two minutes after submitting, by the server clock', async () => {
  await renderFilledForm();
  await pressControl('radio', 'Now');

  setServerTime('2027-01-12T18:30:00Z');

  expect(await submitNewBasket()).toMatchObject({
    slotStart: expect.stringMatching(/^2027-01-12T18:32:/),
  });
});

it('publishes a slot on another date', async () => {
  await renderFilledForm();

  await pressControl('radio', 'Other date');
  await pressControl('button', 'Date, Thursday 14 January');
  await pressControl('radio', 'Saturday 16 January');
  await pressControl('button', 'Confirm');

  expect(await submitNewBasket()).toMatchObject({ slotStart: '2027-01-16T21:00:00.000Z' });
});

it('publishes a slot that crosses midnight', async () => {
  await renderFilledForm();

  await pressControl('button', 'To, 19:00');
  await pressControl('radio', '01 h');
  await pressControl('button', 'Confirm');
  await pressControl('switch', 'Ends the next day');

  expect(await submitNewBasket()).toMatchObject({
    slotStart: '2027-01-13T21:00:00.000Z',
    slotEnd: '2027-01-14T04:00:00.000Z',
  });
});

it('shows a server violation beside its field', async () => {
  mockApiError('POST /pro/baskets', 400, {
    code: 'invalid_input',
    fields: { slotStart: { reason: 'in_past' } },
  });
  await renderFilledForm();

  await pressControl('button', 'Publish the basket');

  expect(await screen.findByText('This time has already passed.')).toBeOnTheScreen();
});

it.each(['Original value', 'Selling price'])(
  'locks "%s" while orders are active',
  async (label) => {
    await renderFilledForm(EditBasketScreen, createShopBasket({ activeOrderCount: 1 }));

    expect(screen.getByLabelText(label)).toHaveProp('readOnly', true);
  },
);

it.each(['From, 18:00', 'To, 19:00'])('disables "%s" while orders are active', async (name) => {
  await renderFilledForm(EditBasketScreen, createShopBasket({ activeOrderCount: 1 }));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('restores the price when an order locks it during the edit', async () => {
  mockApiError('PUT /pro/baskets/basket-1', 409, { code: 'basket_locked' });
  await renderFilledForm(EditBasketScreen);
  await typeText('Selling price', '5');
  mockApi('GET /pro/baskets/basket-1', createShopBasket({ activeOrderCount: 1 }));

  await pressControl('button', 'Save');

  expect(await screen.findByDisplayValue('6.00')).toBeOnTheScreen();
});

describe('after an edit on another phone', () => {
  const storedBasket = createShopBasket({
    version: 2,
    title: 'Panier du matin',
    quantity: 1,
    remaining: 1,
  });

  async function submitOutdatedForm() {
    mockApi('GET /pro/baskets/basket-1', storedBasket);
    mockApiError('PUT /pro/baskets/basket-1', 409, { code: 'basket_changed' });
    await pressControl('button', 'Save');
    await screen.findByText('This basket has changed');
  }

  /** Returns the body of the request. */
  async function submitUpdate() {
    const updateBasket = mockApi('PUT /pro/baskets/basket-1', storedBasket);
    await pressControl('button', 'Save');
    await screen.findByText('Changes saved');
    return updateBasket.mock.lastCall?.[0].body;
  }

  beforeEach(async () => {
    await renderFilledForm(EditBasketScreen);
    await typeText('Title', 'Panier du soir');
  });

  it('lists the changes', async () => {
    await submitOutdatedForm();

    expect(screen.getByRole('alert')).toHaveTextContent('Quantity: 1 Title: Panier du matin');
  });

  it.each([
    ['the typed value of an edited field', { title: 'Panier du soir' }],
    ['the stored value of an unedited field', { quantity: 1 }],
    ['the stored version', { expectedVersion: 2 }],
  ])('sends %s on the second save', async (_description, expectedFields) => {
    await submitOutdatedForm();

    await pressControl('button', 'Check the form');

    expect(await submitUpdate()).toMatchObject(expectedFields);
  });

  it('still asks before typed text is lost', async () => {
    await submitOutdatedForm();
    await pressControl('button', 'Check the form');

    await pressControl('button', 'Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('does not take the version of a background refetch', async () => {
    mockApi('GET /pro/baskets/basket-1', { ...storedBasket, remaining: 0 });
    setOnline(false);

    setOnline(true);
    await screen.findByText('Including 1 already reserved.');

    expect(await submitUpdate()).toMatchObject({ expectedVersion: 1 });
  });

  it('reports a failure to load the changes', async () => {
    mockApiError('PUT /pro/baskets/basket-1', 409, { code: 'basket_changed' });
    mockNetworkError('GET /pro/baskets/basket-1');

    await pressControl('button', 'Save');

    expect(await screen.findByText(/^Could not connect/)).toBeOnTheScreen();
  });
});

it('asks before typed text is lost', async () => {
  await renderScreen(NewBasketScreen);
  await typeText('Title', 'Panier du soir');

  await pressControl('button', 'Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('closes without a question after a save', async () => {
  const { onGoBack } = await renderFilledForm();
  await typeText('Title', 'Panier du soir');

  await submitNewBasket();

  expect(onGoBack).toHaveBeenCalled();
});

it('disables publishing while offline', async () => {
  setOnline(false);
  await renderScreen(NewBasketScreen);

  expect(screen.getByRole('button', { name: 'Publish the basket' })).toBeDisabled();
});
