import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  createAnsweredFarmOrder,
  createFarmLine,
  createFarmRequest,
  createOffer,
} from '@/dev/test-utilities/fixtures/farm-orders';
import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { runOutboxSenderInTests } from '@/dev/test-utilities/outbox';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { useOutboxStore } from '@/stores/outbox-store';

import { FarmAnswerScreen } from './farm-answer-screen';

runOutboxSenderInTests();

async function renderAnswerForm(line = createFarmLine()) {
  const request = createFarmRequest({ allowedActions: ['answer'] });
  request.farm.lines = [line];
  mockApi('GET /orders/order-1', request);
  mockApi('GET /pro/farm-orders/order-1/handover-proposal', {
    offers: [createOffer('farm'), createOffer('relay')],
  });
  const result = await renderScreen(FarmAnswerScreen, {
    params: { orderId: 'order-1' },
    user: createFarmOwner(),
  });
  await screen.findByLabelText('Quantity: Aubergine');
  return result;
}

const typeQuantity = (text: string) =>
  fireEventAsync.changeText(screen.getByLabelText('Quantity: Aubergine'), text);
const pressButton = (name: string | RegExp) =>
  fireEventAsync.press(screen.getByRole('button', { name }));
const toggleOffer = (name: RegExp) => fireEventAsync.press(screen.getByRole('switch', { name }));

/** Returns the body that the server received. */
async function submitAnswer(buttonName: string) {
  const answerRequest = mockApi('POST /pro/farm-orders/order-1/answer', createAnsweredFarmOrder());
  await pressButton(buttonName);
  await waitFor(() => expect(answerRequest).toHaveBeenCalled());
  return answerRequest.mock.lastCall?.[0].body;
}

it('sends a weight typed with a decimal comma', async () => {
  await renderAnswerForm();

  await typeQuantity('2,35');

  expect(await submitAnswer('Send the partial answer')).toMatchObject({
    lines: [{ productId: 'product-1', quantityThousandths: 2350 }],
  });
});

it('returns to the conversation once the answer is sent', async () => {
  const { onGoBack } = await renderAnswerForm();
  await typeQuantity('2');

  await submitAnswer('Send the partial answer');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
});

it.each([
  ['kg', '3,001', 'No more than the requested quantity.'],
  ['kg', 'two', 'Enter a weight, such as 1.25.'],
  ['piece', '1,5', 'Enter a whole number.'],
] as const)('refuses the %s quantity "%s"', async (unit, text, expectedMessage) => {
  await renderAnswerForm(createFarmLine({ unit }));

  await typeQuantity(text);
  await pressButton('Send the partial answer');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('offers to decline when every quantity is zero', async () => {
  await renderAnswerForm();

  await typeQuantity('0');

  expect(screen.getByRole('button', { name: 'Decline the request' })).toBeEnabled();
});

it('requires one option on offer', async () => {
  await renderAnswerForm();

  await toggleOffer(/^Farm pickup/);
  await toggleOffer(/^Relais du Marché/);

  expect(screen.getByRole('button', { name: 'Accept the request' })).toBeDisabled();
});

it('sends the edited date of the only option on offer', async () => {
  await renderAnswerForm();
  await toggleOffer(/^Farm pickup/);

  await pressButton('Change the time');
  await pressButton(/^Date/);
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Friday 15 January' }));
  await pressButton('Confirm');

  const window = { start: '2027-01-15T11:00:00.000Z', end: '2027-01-15T15:00:00.000Z' };
  expect(await submitAnswer('Accept the request')).toMatchObject({
    offers: [{ optionId: 'option-relay', window }],
  });
});

it('refuses a date before a pre-ordered product is available', async () => {
  await renderAnswerForm(createFarmLine({ availableFrom: '2027-01-20T03:00:00Z' }));
  await toggleOffer(/^Farm pickup/);

  await pressButton('Accept the request');

  expect(await screen.findByText(/not harvested yet/)).toBeOnTheScreen();
});

describe('after the server has refused an answer', () => {
  beforeEach(() => {
    const answer = {
      lines: [{ productId: 'product-1', quantityThousandths: 2350 }],
      offers: [createOffer('relay')],
    };
    const rejection = {
      code: 'invalid_input',
      message: '',
      fields: { 'offers.0.window.start': { reason: 'too_far_ahead', limit: 60 } },
    } as const;
    useOutboxStore.setState({
      entries: [
        {
          id: 'entry-1',
          kind: 'farmAnswer',
          orderId: 'order-1',
          customerName: 'Maëlys',
          answer,
          rejection,
        },
      ],
    });
  });

  it('shows the refusal on the offered option', async () => {
    await renderAnswerForm();

    expect(screen.getByLabelText('Relais du Marché')).toHaveTextContent(
      /Choose a date within 60 days/,
    );
  });

  it('sends the typed quantity again with the corrected offers', async () => {
    await renderAnswerForm();

    await toggleOffer(/^Farm pickup/);
    await toggleOffer(/^Relais du Marché/);

    expect(await submitAnswer('Send the partial answer')).toMatchObject({
      lines: [{ quantityThousandths: 2350 }],
      offers: [{ optionId: 'option-farm' }],
    });
  });
});

it('asks before a typed quantity is discarded', async () => {
  const { onGoBack } = await renderAnswerForm();
  await typeQuantity('2');

  await pressButton('Back');

  expect(onGoBack).not.toHaveBeenCalled();
});
