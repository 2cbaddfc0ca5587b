export const photos = {
  photo: 'Foto',
  add: 'Añadir foto',
  premium: 'Premium',
  camera: 'Tomar una foto',
  library: 'Elegir de la galería',
  remove: 'Quitar foto',
  attached: 'Foto adjunta',
  uploading: 'Subiendo foto',
  failed: 'No se añadió la foto',
  unavailable: 'No se pudo cargar la foto.',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
  cameraDenied:
    'Evenhouse no tiene acceso a la cámara. Permítelo en los ajustes del teléfono o elige una foto de la galería.',
  unreadable: 'No se pudo leer el archivo como imagen. Elige otro.',
  tooLarge: 'La foto pesa más de 5 MB. Elige otra.',
};
