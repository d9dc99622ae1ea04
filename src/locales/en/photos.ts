import type * as fr from '../fr';

export const photos: typeof fr.photos = {
  label: 'Photo',
  optionalLabel: 'Photo (optional)',
  sentBy: 'Photo from {{name}}',
  add: 'Add a photo',
  change: 'Change the photo',
  remove: 'Remove the photo',
  required: 'Add a photo.',
  camera: 'Take a photo',
  library: 'Choose from the library',
  cameraDenied: 'Katouri has no access to the camera. Allow it in Settings.',
  unreadable: 'This photo could not be opened. Try another one.',
  uploading: 'The photo is uploading',
  uploadProgress: 'Uploading the photo… {{percent}} %',
  uploadFailed: 'The photo was not uploaded',
};
