import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { createRecurringBasket } from '@/dev/test-utilities/fixtures/schedules';
import { mockApi, mockApiError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import {
  EditRecurringBasketScreen,
  NewRecurringBasketScreen,
} from './recurring-basket-form-screens';

const UPDATE_ROUTE = 'PUT /pro/recurring-baskets/recurring-1';

const pressControl = (role: string, name: string | RegExp) =>
  fireEventAsync.press(screen.getByRole(role, { name }));

function renderEditor(items = [createRecurringBasket()]) {
  mockApi('GET /pro/recurring-baskets', { items });
  return renderScreen(EditRecurringBasketScreen, { params: { recurringBasketId: 'recurring-1' } });
}

async function renderFilledForm() {
  const navigation = await renderEditor();
  await screen.findByLabelText('Title');
  return navigation;
}

async function selectPublicationHour(hour: string) {
  await pressControl('button', /^Publication time/);
  await pressControl('radio', `${hour} h`);
  await pressControl('button', 'Confirm');
}

it('names the missing fields of a new recurring basket', async () => {
  await renderScreen(NewRecurringBasketScreen);

  await pressControl('button', 'Save');

  expect(await screen.findByText(/^To correct: photo, title,/)).toBeOnTheScreen();
});

it('requires a weekday', async () => {
  await renderFilledForm();
  await pressControl('checkbox', 'Tuesday');
  await pressControl('checkbox', 'Wednesday');

  await pressControl('button', 'Save');

  expect(await screen.findByText('To correct: pickup days.')).toBeOnTheScreen();
});

it('saves the chosen weekdays', async () => {
  const update = mockApi(UPDATE_ROUTE);
  await renderFilledForm();
  await pressControl('checkbox', 'Friday');

  await pressControl('button', 'Save');

  await screen.findByText('Recurring basket saved');
  expect(update.mock.lastCall?.[0].body).toMatchObject({ schedule: { weekdays: [2, 3, 5] } });
});

it('rejects a publication after the start of the slot', async () => {
  await renderFilledForm();

  await selectPublicationHour('20');

  expect(
    await screen.findByText('Publish at least 5 minutes before pickup starts.'),
  ).toBeOnTheScreen();
});

it('saves a publication on the previous evening', async () => {
  const update = mockApi(UPDATE_ROUTE);
  await renderFilledForm();
  await selectPublicationHour('20');
  await pressControl('switch', 'Publish the day before');

  await pressControl('button', 'Save');

  await screen.findByText('Recurring basket saved');
  expect(update.mock.lastCall?.[0].body).toMatchObject({ schedule: { leadMinutes: 1320 } });
});

it('stays on the form after a failed save', async () => {
  mockApiError(UPDATE_ROUTE, 500, { code: 'internal_error' });
  const { onGoBack } = await renderFilledForm();

  await pressControl('button', 'Save');

  await screen.findByRole('alert');
  expect(onGoBack).not.toHaveBeenCalled();
});

it('closes after a confirmed deletion', async () => {
  mockApi('DELETE /pro/recurring-baskets/recurring-1');
  const { onGoBack } = await renderFilledForm();
  await pressControl('button', 'Delete the recurring basket');
  mockApi('GET /pro/recurring-baskets', { items: [] });

  const sheet = within(screen.getByLabelText('Delete “Panier du soir”?'));
  await fireEventAsync.press(sheet.getByRole('button', { name: 'Delete the recurring basket' }));

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
});

it('says when the recurring basket no longer exists', async () => {
  await renderEditor([]);

  expect(await screen.findByText('This recurring basket no longer exists')).toBeOnTheScreen();
});
