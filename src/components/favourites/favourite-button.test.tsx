import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { FakeSystemNotifications } from '@/dev/stand-ins/fake-system-notifications';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import type { AppServices } from '@/services/app-services';

import { FavouriteButton } from './favourite-button';

const onFarmHeartRender = jest.fn();

function Hearts() {
  return (
    <>
      <FavouriteButton partner={{ id: 'shop-1', name: 'Fournil' }} />
      <Profiler id="farm" onRender={onFarmHeartRender}>
        <FavouriteButton partner={{ id: 'farm-1', name: 'Jardins' }} />
      </Profiler>
    </>
  );
}

const findButton = (name: string) => screen.findByRole('button', { name });

/** The farm is a favourite, and a request to add the shop never completes. */
async function renderHearts(services?: Partial<AppServices>) {
  mockApi('GET /favourites/index', { partnerIds: ['farm-1'] });
  mockApi('PUT /favourites/shop-1', () => new Promise(() => {}));
  await renderScreen(Hearts, { user: createUser(), services });
  await findButton('Remove Jardins from favourites');
}

async function addShop() {
  fireEvent.press(await findButton('Add Fournil to favourites'));
  await findButton('Remove Fournil from favourites');
}

it('fills the heart and confirms before the server answers', async () => {
  await renderHearts();

  await addShop();

  expect(screen.getByText('Added to favourites')).toBeOnTheScreen();
});

it('opens no permission prompt', async () => {
  const systemNotifications = new FakeSystemNotifications('requestable');
  await renderHearts({ systemNotifications });

  await addShop();

  expect(systemNotifications.promptCount).toBe(0);
});

it('does not render the heart of another partner again', async () => {
  await renderHearts();
  onFarmHeartRender.mockClear();

  await addShop();

  expect(onFarmHeartRender).not.toHaveBeenCalled();
});

it('removes a favourite', async () => {
  const removeFavourite = mockApi('DELETE /favourites/farm-1');
  await renderHearts();

  fireEvent.press(await findButton('Remove Jardins from favourites'));

  await waitFor(() => expect(removeFavourite).toHaveBeenCalledTimes(1));
});

it('rolls back and says so when the request fails', async () => {
  await renderHearts();
  mockNetworkError('PUT /favourites/shop-1');
  mockNetworkError('GET /favourites/index');

  fireEvent.press(await findButton('Add Fournil to favourites'));

  await screen.findByText('Favourites not changed');
  expect(await findButton('Add Fournil to favourites')).toBeOnTheScreen();
});

it('opens sign-in when signed out', async () => {
  const { onNavigate } = await renderScreen(Hearts);

  fireEvent.press(await findButton('Add Fournil to favourites'));

  expect(onNavigate).toHaveBeenCalledWith('SignIn');
});
