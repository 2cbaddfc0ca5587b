export const photos = {
  errors: {
    not_an_image: 'Diese Datei ist kein lesbares JPEG-, PNG- oder WebP-Bild.',
    too_many_pixels: 'Das Bild ist zu groß. Erlaubt sind %{megapixels} Megapixel.',
    photo_not_found: 'Das Foto ist nicht mehr verfügbar. Füge es erneut hinzu.',
  },
};
