import { fireEvent, screen } from '@testing-library/react-native';

import { createBusiness, createBusinessOwner } from '@/dev/test-utilities/fixtures/business';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { BankAccountScreen } from './bank-account-screen';

async function submitIban(iban: string) {
  mockApi('GET /me/business', createBusiness());
  await renderScreen(BankAccountScreen, { user: createBusinessOwner() });
  fireEvent.changeText(await screen.findByLabelText('IBAN'), iban);
  fireEvent.press(screen.getByRole('button', { name: 'Save this account' }));
}

async function confirmPassword() {
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
}

it('refuses a mistyped IBAN before asking for the password', async () => {
  await submitIban('FR1420041010050500013M02607');

  await screen.findByText('This IBAN is not valid. Check each character.');
  expect(screen.queryByLabelText('Current password')).toBeNull();
});

it('shows only the masked IBAN once the change is confirmed', async () => {
  mockApi('PUT /pro/bank-account', createBusiness({ maskedIban: 'FR•• •••• 2606' }));
  await submitIban('FR1420041010050500013M02606');

  await confirmPassword();

  await screen.findByText('FR•• •••• 2606');
  expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('');
});

it('says that an account is outside the SEPA area', async () => {
  mockApiError('PUT /pro/bank-account', 400, {
    code: 'invalid_input',
    fields: { iban: { reason: 'outside_sepa' } },
  });
  await submitIban('BR1800360305000010009795493C1');

  await confirmPassword();

  expect(await screen.findByText(/outside the SEPA area/)).toBeVisible();
});
