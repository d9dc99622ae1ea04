import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBusiness, createBusinessOwner } from '@/dev/test-utilities/fixtures/business';
import { mockApi } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';

import { BusinessProfileScreen } from './business-profile-screen';

async function changeAddress() {
  mockApi('GET /me/business', createBusiness());
  const navigation = await renderScreen(BusinessProfileScreen, { user: createBusinessOwner() });
  fireEvent.changeText(await screen.findByLabelText('Address'), '8 rue Lallouette');
  return navigation;
}

it('saves the changed profile and goes back', async () => {
  const updateProfile = mockApi('PUT /pro/profile', createBusiness());
  const { onGoBack } = await changeAddress();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(updateProfile.mock.lastCall?.[0].body).toMatchObject({
    address: '8 rue Lallouette',
    latitude: 4.94125,
    photoId: 'photo-1',
  });
});

it('warns that existing orders keep the old address', async () => {
  await changeAddress();

  expect(await screen.findByText(/keep the old address/)).toBeVisible();
});
