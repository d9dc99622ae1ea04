import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '@/dev/test-utilities/fixtures/common';
import { createCodeDelivery } from '@/dev/test-utilities/fixtures/verification';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { useSessionStore } from '@/stores/session-store';

import { LinkPhoneScreen } from './link-phone-screen';

const phoneNumber = '+594 694 20 12 34';
const phoneOnlyUser = createUser({ email: undefined, phoneNumber });

function submitPhoneNumber(text: string) {
  fireEvent.changeText(screen.getByLabelText(/mobile number/i), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function confirmPassword(buttonName = 'Confirm') {
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'secret-password');
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

it('saves the number after the password and its code', async () => {
  mockApi('POST /me/phone-codes', createCodeDelivery());
  mockApi('PUT /me/phone', createUser({ phoneNumber }));
  await renderScreen(LinkPhoneScreen, { user: createUser() });

  submitPhoneNumber('06 94 20 12 34');
  await confirmPassword();
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482913');
  await screen.findByText('Number linked to your account');

  expect(useSessionStore.getState().user?.phoneNumber).toBe('+594 694 20 12 34');
});

it('closes the sheet to show an invalid number on its field', async () => {
  mockApiError('POST /me/phone-codes', 400, {
    code: 'invalid_input',
    fields: { phoneNumber: { reason: 'not_mobile_number' } },
  });
  await renderScreen(LinkPhoneScreen, { user: createUser() });

  submitPhoneNumber('05 94 30 12 34');
  await confirmPassword();
  await screen.findByText(/^Enter a mobile number/);

  expect(screen.queryByLabelText('Current password')).toBeNull();
});

it('asks an account without a password for a code', async () => {
  await renderScreen(LinkPhoneScreen, { user: phoneOnlyUser });

  submitPhoneNumber('06 94 20 56 78');
  await screen.findByRole('button', { name: 'Get a code by SMS' });

  expect(screen.queryByLabelText('Current password')).toBeNull();
});

it('removes the number of an email account', async () => {
  mockApi('POST /me/phone/unlink', createUser());
  await renderScreen(LinkPhoneScreen, { user: createUser({ phoneNumber }) });

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await confirmPassword('Remove the number');
  await screen.findByText('Number removed');

  expect(screen.queryByText('+594 694 20 12 34')).toBeNull();
});

it('offers no removal of the only way to sign in', async () => {
  await renderScreen(LinkPhoneScreen, { user: phoneOnlyUser });

  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});
