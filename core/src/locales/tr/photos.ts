export const photos = {
  errors: {
    not_an_image: 'Bu dosya okunabilir bir JPEG, PNG veya WebP resmi değil.',
    too_many_pixels: 'Bu resim çok büyük. Sınır %{megapixels} megapiksel.',
    photo_not_found: 'Bu fotoğraf artık mevcut değil. Yeniden ekle.',
  },
};
