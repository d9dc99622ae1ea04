import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** A file in the shape that React Native's `FormData` uploads. */
export type PhotoFile = { uri: string; name: string; type: string };

export type PhotoPicker = {
  /** Resolves to whether access is granted. The system's library picker needs no permission. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to a downscaled JPEG, or to null if the user cancels. */
  pickPhoto(source: PhotoSource): Promise<PhotoFile | null>;
};

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encodes even a small image, because the server rejects HEIC whatever the file is named. */
async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<PhotoFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  const longEdge = asset.width >= asset.height ? 'width' : 'height';
  if (asset[longEdge] > MAX_EDGE_PIXELS) context.resize({ [longEdge]: MAX_EDGE_PIXELS });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

export const photoPicker: PhotoPicker = {
  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    return assets?.[0] ? convertToJpeg(assets[0]) : null;
  },
};
