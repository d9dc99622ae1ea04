import type { PhotoPicker } from '@/services/device/photo-picker';

/** A photo picker that returns a JPEG at once. */
export function createStubPhotoPicker(overrides: Partial<PhotoPicker> = {}): PhotoPicker {
  return {
    requestCameraPermission: async () => true,
    pickPhoto: async () => ({ uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' }),
    ...overrides,
  };
}
