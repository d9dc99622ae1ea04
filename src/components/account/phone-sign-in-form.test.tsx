import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCodeDelivery } from '@/dev/test-utilities/fixtures/verification';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { PhoneSignInForm } from './phone-sign-in-form';

async function submitPhoneNumber(phoneNumber: string) {
  const navigation = await renderScreen(PhoneSignInForm);
  fireEvent.changeText(screen.getByLabelText('Mobile number'), phoneNumber);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  return navigation;
}

it('opens code entry once the code is sent', async () => {
  mockApi('POST /auth/phone-codes', createCodeDelivery());

  const { onNavigate } = await submitPhoneNumber('06 94 20 12 34');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('PhoneCode', createCodeDelivery()));
});

it('says that a landline is not a mobile number', async () => {
  mockApiError('POST /auth/phone-codes', 400, {
    code: 'invalid_input',
    fields: { phoneNumber: { reason: 'not_mobile_number' } },
  });

  await submitPhoneNumber('05 94 30 12 34');

  expect(await screen.findByText(/^Enter a mobile number/)).toBeOnTheScreen();
});

it('names the daily limit', async () => {
  mockApiError('POST /auth/phone-codes', 429, { code: 'too_many_codes' });

  await submitPhoneNumber('06 94 20 12 34');

  expect(await screen.findByText('At most 5 codes a day. Try again tomorrow.')).toBeOnTheScreen();
});
