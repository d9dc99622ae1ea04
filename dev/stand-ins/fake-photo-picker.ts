import { photoPicker, type PhotoPicker, type PhotoSource } from '@/services/device/photo-picker';

/** Picks through the browser's file dialog. The browser's `FormData` uploads a `File`, not a URI. */
export class FakePhotoPicker implements PhotoPicker {
  async requestCameraPermission() {
    return true;
  }

  async pickPhoto(source: PhotoSource) {
    const photo = await photoPicker.pickPhoto(source);
    if (!photo) return null;
    const blob = await (await fetch(photo.uri)).blob();
    return Object.assign(new File([blob], photo.name, { type: photo.type }), { uri: photo.uri });
  }
}
