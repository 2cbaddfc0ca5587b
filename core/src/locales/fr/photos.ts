export const photos = {
  errors: {
    not_an_image: 'Ce fichier n’est pas une image JPEG, PNG ou WebP lisible.',
    too_many_pixels: 'Cette image est trop grande. La limite est de %{megapixels} mégapixels.',
    photo_not_found: 'Cette photo n’est plus disponible. Ajoute-la à nouveau.',
  },
};
