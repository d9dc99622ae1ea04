import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { createPhoto } from '@/dev/test-utilities/fixtures/common';
import { mockApi, mockNetworkError } from '@/dev/test-utilities/mock-api';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { createStubPhotoPicker } from '@/dev/test-utilities/stub-photo-picker';
import type { Photo } from '@/services/api/generated';
import type { PhotoPicker } from '@/services/device/photo-picker';

import { PhotoField } from './photo-field';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const onChange = jest.fn();

function renderField(picker: Partial<PhotoPicker> = {}, value: Photo | null = null) {
  return renderScreen(
    () => <PhotoField label="Photo" value={value} isRemovable onChange={onChange} />,
    {
      services: { photoPicker: createStubPhotoPicker(picker) },
    },
  );
}

function selectSource(name = 'Choose from the library') {
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  fireEvent.press(screen.getByRole('button', { name }));
}

it.each(['Take a photo', 'Choose from the library'])(
  'uploads the photo from "%s"',
  async (source) => {
    mockApi('POST /photos', createPhoto());
    await renderField();

    selectSource(source);

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(createPhoto()));
  },
);

it('shows a progress bar during the upload', async () => {
  mockApi('POST /photos', () => new Promise(() => {}));
  await renderField();

  selectSource();

  expect(
    await screen.findByRole('progressbar', { name: 'The photo is uploading' }),
  ).toBeOnTheScreen();
});

it('retries a failed upload without picking again', async () => {
  mockNetworkError('POST /photos');
  await renderField();
  selectSource();
  await screen.findByText('The photo was not uploaded');

  mockApi('POST /photos', createPhoto());
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(createPhoto()));
});

it('leads to Settings when camera access is denied', async () => {
  await renderField({ requestCameraPermission: async () => false });

  selectSource('Take a photo');
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalled();
});

it('explains a photo that cannot be decoded', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await renderField({ pickPhoto: () => Promise.reject(new Error('decode failed')) });

  selectSource();

  expect(await screen.findByText(/This photo could not be opened/)).toBeOnTheScreen();
});

it('removes an optional photo', async () => {
  await renderField({}, createPhoto());

  fireEvent.press(screen.getByRole('button', { name: 'Remove the photo' }));

  expect(onChange).toHaveBeenCalledWith(null);
});
