export const photos = {
  photo: 'Photo',
  add: 'Ajouter une photo',
  premium: 'Premium',
  camera: 'Prendre une photo',
  library: 'Choisir dans la galerie',
  remove: 'Retirer la photo',
  attached: 'Photo jointe',
  uploading: 'Envoi de la photo',
  failed: 'La photo n’a pas été ajoutée',
  unavailable: 'Impossible de charger la photo.',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  cameraDenied:
    'Evenhouse n’a pas accès à l’appareil photo. Autorise l’accès dans les réglages de ton téléphone, ou choisis une photo dans la galerie.',
  unreadable: 'Ce fichier n’est pas une image lisible. Choisis-en un autre.',
  tooLarge: 'Cette photo dépasse 5 Mo. Choisis-en une autre.',
};
