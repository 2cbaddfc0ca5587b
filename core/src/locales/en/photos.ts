export const photos = {
  errors: {
    not_an_image: 'That file is not a readable JPEG, PNG or WebP picture.',
    too_many_pixels: 'That picture is too big. The limit is %{megapixels} megapixels.',
    photo_not_found: 'That photo is no longer available. Add it again.',
  },
};
