import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from './photo-picker';

const mockResize = jest.fn();
const mockSave = jest.fn(async () => ({ uri: 'file:///converted.jpg' }));

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ resize: mockResize, renderAsync: async () => ({ saveAsync: mockSave }) }),
  },
}));

function pickLibraryPhoto(width: number, height: number) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic', width, height }] });
  return photoPicker.pickPhoto('library');
}

it('converts a HEIC photo to JPEG', async () => {
  const file = await pickLibraryPhoto(800, 600);

  expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(file).toEqual({ uri: 'file:///converted.jpg', name: 'photo.jpg', type: 'image/jpeg' });
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('shrinks the long edge of a %i × %i photo', async (width, height, expectedSize) => {
  await pickLibraryPhoto(width, height);

  expect(mockResize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  await pickLibraryPhoto(800, 600);

  expect(mockResize).not.toHaveBeenCalled();
});

it('returns null when the camera is cancelled', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('camera')).toBeNull();
});
