export const photos = {
  errors: {
    not_an_image: 'El archivo no es una imagen JPEG, PNG o WebP legible.',
    too_many_pixels: 'La imagen es demasiado grande. El límite es de %{megapixels} megapíxeles.',
    photo_not_found: 'Esa foto ya no está disponible. Añádela de nuevo.',
  },
};
