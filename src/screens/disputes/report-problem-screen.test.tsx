import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '@/dev/test-utilities/app-state';
import { createPhoto, createUser } from '@/dev/test-utilities/fixtures/common';
import { createDispute } from '@/dev/test-utilities/fixtures/feedback';
import { createFinishedOrder } from '@/dev/test-utilities/fixtures/orders';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { createStubPhotoPicker } from '@/dev/test-utilities/stub-photo-picker';

import { ReportProblemScreen } from './report-problem-screen';

const ROUTE = 'POST /orders/order-1/dispute';

async function renderForm() {
  mockApi('GET /orders/order-1', createFinishedOrder());
  const result = await renderScreen(ReportProblemScreen, {
    params: { orderId: 'order-1' },
    user: createUser(),
    services: { photoPicker: createStubPhotoPicker() },
  });
  await screen.findByText('Panier boulangerie');
  return result;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function fillForm() {
  fireEvent.press(screen.getByRole('radio', { name: 'Items missing' }));
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'No bread');
}

function addPhoto() {
  pressButton('Add a photo');
  pressButton('Choose from the library');
}

it('sends the report and returns to the order', async () => {
  const openDispute = mockApi(ROUTE, createDispute());
  const { onGoBack } = await renderForm();

  fillForm();
  pressButton('Send the report');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(openDispute).toHaveBeenCalledWith({
    query: {},
    body: { reason: 'incomplete', description: 'No bread' },
  });
});

it('requires a reason and a description', async () => {
  await renderForm();

  pressButton('Send the report');

  expect(await screen.findByText('Choose the problem.')).toBeOnTheScreen();
  expect(screen.getByText('Describe the problem in a few words.')).toBeOnTheScreen();
});

it('attaches a photo that was uploaded privately', async () => {
  mockApi('POST /dispute-photos', { ...createPhoto(), id: 'private-photo' });
  const openDispute = mockApi(ROUTE, createDispute());
  const { onGoBack } = await renderForm();
  fillForm();

  addPhoto();
  await screen.findByRole('button', { name: 'Remove the photo' });
  pressButton('Send the report');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(openDispute.mock.lastCall?.[0].body).toMatchObject({ photoId: 'private-photo' });
});

it('cannot be sent during an upload', async () => {
  mockApi('POST /dispute-photos', () => new Promise(() => {}));
  await renderForm();

  addPhoto();

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Send the report' })).toBeDisabled(),
  );
});

it('cannot be sent offline', async () => {
  await renderForm();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Send the report' })).toBeDisabled();
});

it('explains a refusal and keeps the text', async () => {
  mockApiError(ROUTE, 409, { code: 'dispute_period_over' });
  await renderForm();

  fillForm();
  pressButton('Send the report');

  expect(await screen.findByText(/The time to report a problem has passed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('No bread');
});

it('asks before leaving a started report', async () => {
  const { onGoBack } = await renderForm();
  fillForm();

  pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(onGoBack).not.toHaveBeenCalled();
});
