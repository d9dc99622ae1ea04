export const photos = {
  label: 'Photo',
  add: 'Ajouter une photo',
  change: 'Changer la photo',
  remove: 'Retirer la photo',
  required: 'Ajoutez une photo.',
  camera: 'Prendre une photo',
  library: 'Choisir dans la galerie',
  cameraDenied: 'Katouri n’a pas accès à l’appareil photo. Autorisez-le dans les réglages.',
  unreadable: 'Impossible d’ouvrir cette photo. Essayez-en une autre.',
  uploading: 'Envoi de la photo en cours',
  uploadProgress: 'Envoi de la photo… {{percent}} %',
  uploadFailed: 'La photo n’a pas été envoyée',
};
