import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBusiness, createBusinessOwner } from '@/dev/test-utilities/fixtures/business';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockApiError, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { createApplicationValues } from '@/lib/business-schemas';
import { saveApplicationDraft, useApplicationDraftStore } from '@/stores/application-draft-store';

import { PartnerApplicationScreen } from './partner-application-screen';

const IBAN = 'FR7630006000011234567890189';

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

function renderCompleteDraft() {
  saveApplicationDraft(createApplicationValues(createUser(), createBusiness()));
  return renderScreen(PartnerApplicationScreen, { user: createUser() });
}

async function continueTo(heading: string) {
  pressButton('Continue');
  await screen.findByRole('heading', { name: heading });
}

async function fillBankStep(iban = IBAN) {
  const navigation = await renderCompleteDraft();
  await continueTo('Where to find you');
  await continueTo('Your payouts');
  fireEvent.changeText(screen.getByLabelText('Account holder'), 'Sylviane Holder');
  fireEvent.changeText(screen.getByLabelText('IBAN'), iban);
  return navigation;
}

it('stays on the first step while the SIRET is invalid', async () => {
  await renderCompleteDraft();
  fireEvent.changeText(screen.getByLabelText('SIRET'), '73282932000079');

  pressButton('Continue');

  expect(await screen.findByText('This SIRET is not valid. Check its 14 digits.')).toBeVisible();
});

it('opens a step without errors', async () => {
  await fillBankStep('FR');

  expect(screen.queryByText(/not valid/)).toBeNull();
});

it('asks for a new pin after a change of municipality', async () => {
  await renderCompleteDraft();
  await continueTo('Where to find you');

  pressButton(/^Municipality/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Kourou' }));

  expect(await screen.findByText('No pin yet.')).toBeVisible();
});

it('goes back one step at a time', async () => {
  await fillBankStep();

  pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Where to find you' })).toBeVisible();
});

it('saves what is typed as a draft', async () => {
  await renderScreen(PartnerApplicationScreen, { user: createUser() });

  fireEvent.changeText(screen.getByLabelText('Business name'), 'Chez Awara');

  expect(await AsyncStorage.getItem('application-draft')).toContain('Chez Awara');
});

it('keeps the bank details out of the draft', async () => {
  await fillBankStep();

  expect(await AsyncStorage.getItem('application-draft')).not.toMatch(/FR76|Holder/);
});

it('opens the status page and drops the draft once the application is sent', async () => {
  mockApi('POST /me/business', createBusiness({ status: 'pending' }));
  const { onNavigate } = await fillBankStep();

  pressButton('Send my application');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('PartnerStatus'));
  expect(useApplicationDraftStore.getState().draft).toBeUndefined();
});

it('returns to the step of a field that the server refuses', async () => {
  mockApiError('POST /me/business', 400, {
    code: 'invalid_input',
    fields: { latitude: { reason: 'outside_service_area' } },
  });
  await fillBankStep();

  pressButton('Send my application');

  await screen.findByRole('heading', { name: 'Where to find you' });
  expect(screen.getAllByText('Place the pin in French Guiana.')[0]).toBeVisible();
});

it('keeps the IBAN after a network error', async () => {
  mockNetworkError('POST /me/business');
  await fillBankStep();

  pressButton('Send my application');

  await screen.findByText('Could not connect. Check your network and try again.');
  expect(screen.getByLabelText('IBAN')).toHaveDisplayValue(IBAN);
});

it('starts from the rejected application', async () => {
  mockApi('GET /me/business', createBusiness({ status: 'rejected' }));

  await renderScreen(PartnerApplicationScreen, { user: createBusinessOwner('rejected') });

  expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Boulangerie Awara');
});
