import { MAX_PHOTO_SIDE } from '@evenhouse/core/contracts/photos';
import { AppError } from '../appError';

const MAX_MEGAPIXELS = 50;

// Only these decoders may run. Left alone, sharp would also open SVG, TIFF, GIF and more.
const DECODERS = [
  'VipsForeignLoadJpegBuffer',
  'VipsForeignLoadPngBuffer',
  'VipsForeignLoadWebpBuffer',
];

async function loadSharp(): Promise<typeof import('sharp').default> {
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  sharp.cache(false);
  return sharp;
}

// Loaded at the first upload, since libvips costs memory that most requests never need.
let loading: ReturnType<typeof loadSharp> | undefined;

/** Judges an upload by its content, and answers with an upright JPEG that has no metadata. */
export async function reencodeImage(upload: Buffer, maxSide = MAX_PHOTO_SIDE): Promise<Buffer> {
  const sharp = await (loading ??= loadSharp());
  try {
    return await sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    throw String(error).includes('pixel limit')
      ? new AppError(400, 'too_many_pixels', { megapixels: MAX_MEGAPIXELS })
      : new AppError(400, 'not_an_image');
  }
}
