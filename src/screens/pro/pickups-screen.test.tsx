import { act, fireEvent, screen } from '@testing-library/react-native';

import { emitScanEvent, FakeQrScanner } from '@/dev/stand-ins/fake-qr-scanner';
import { setOnline } from '@/dev/test-utilities/app-state';
import { createFinishedOrder } from '@/dev/test-utilities/fixtures/orders';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { PickupsScreen } from './pickups-screen';

const getCodeInput = () => screen.getByLabelText('Or type the code');

async function scanCode(text: string, eventCount = 1) {
  await screen.findByText('Aim at the customer’s QR code');
  act(() => {
    for (let index = 0; index < eventCount; index++) emitScanEvent(text);
  });
}

it('validates a typed code at its sixth digit', async () => {
  const validatePickup = mockApi('POST /pro/pickups', createFinishedOrder());
  await renderScreen(PickupsScreen);

  fireEvent.changeText(getCodeInput(), '082 913');

  expect(await screen.findByText('Hand over 1 × Panier boulangerie')).toBeOnTheScreen();
  expect(validatePickup.mock.lastCall?.[0].body).toEqual({ pickupCode: '082913' });
});

it('sends one request for five scan events', async () => {
  const validatePickup = mockApi('POST /pro/pickups', createFinishedOrder());
  await renderScreen(PickupsScreen);

  await scanCode('482913', 5);

  await screen.findByText('Pickup validated');
  expect(validatePickup).toHaveBeenCalledTimes(1);
});

it('keeps the success view through later scan events', async () => {
  mockApi('POST /pro/pickups', createFinishedOrder());
  await renderScreen(PickupsScreen);
  await scanCode('482913');
  await screen.findByText('Pickup validated');

  await scanCode('111111');

  expect(screen.getByText('Pickup validated')).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('482913');
});

it('validates the same code again for the next customer', async () => {
  mockApi('POST /pro/pickups', createFinishedOrder());
  await renderScreen(PickupsScreen);
  await scanCode('482913');
  fireEvent.press(await screen.findByRole('button', { name: 'Next customer' }));
  mockApiError('POST /pro/pickups', 409, { code: 'already_collected' });

  await scanCode('482913');

  expect(await screen.findByText('Already collected')).toBeOnTheScreen();
});

it('does not resend a rejected code that stays in view', async () => {
  const validatePickup = mockApiError('POST /pro/pickups', 404, { code: 'code_not_found' });
  await renderScreen(PickupsScreen);
  await scanCode('482913');
  await screen.findByText('Code not found');

  await scanCode('482913');

  await screen.findByText('Code not found');
  expect(validatePickup).toHaveBeenCalledTimes(1);
});

it.each([
  ['code_not_found', 404, 'Code not found'],
  ['already_collected', 409, 'Already collected'],
  ['order_refunded', 409, 'Refunded'],
  ['pickup_time_over', 409, 'Pickup time is over'],
] as const)('explains the rejection %s', async (code, status, expectedTitle) => {
  mockApiError('POST /pro/pickups', status, { code });
  await renderScreen(PickupsScreen);

  fireEvent.changeText(getCodeInput(), '482913');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('rejects a QR code that is not a pickup code', async () => {
  await renderScreen(PickupsScreen);

  await scanCode('https://example.test/482913');

  expect(screen.getByText('This QR code is not a Katouri pickup code.')).toBeOnTheScreen();
});

it('retries the same code after a network error', async () => {
  mockNetworkError('POST /pro/pickups');
  await renderScreen(PickupsScreen);
  await scanCode('482913');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('POST /pro/pickups', createFinishedOrder());

  fireEvent.press(retryButton);

  expect(await screen.findByText('Pickup validated')).toBeOnTheScreen();
});

it('explains that validation needs a connection', async () => {
  setOnline(false);
  await renderScreen(PickupsScreen);

  expect(await screen.findByText(/Validating a code needs a connection/)).toBeOnTheScreen();
});

it('starts the camera once permission is granted', async () => {
  await renderScreen(PickupsScreen, { services: { qrScanner: new FakeQrScanner('requestable') } });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on the camera' }));

  expect(await screen.findByText('Aim at the customer’s QR code')).toBeOnTheScreen();
});

it('offers Settings when camera access is blocked', async () => {
  await renderScreen(PickupsScreen, { services: { qrScanner: new FakeQrScanner('blocked') } });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
