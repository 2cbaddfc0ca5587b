export const photos = {
  photo: 'Photo',
  add: 'Add a photo',
  premium: 'Premium',
  camera: 'Take a photo',
  library: 'Choose from library',
  remove: 'Remove photo',
  attached: 'Photo attached',
  uploading: 'Uploading photo',
  failed: 'The photo was not added',
  unavailable: 'The photo could not be loaded.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  cameraDenied:
    'Evenhouse may not use the camera. Allow it in your phone’s settings, or choose from the library.',
  unreadable: 'That file could not be read as a picture. Choose another.',
  tooLarge: 'That photo is over 5 MB. Choose another.',
};
