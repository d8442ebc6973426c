import sharp from 'sharp';
import { ApiError } from '../../http/api-error';

/** Admits a 50 megapixel camera. A small file can declare far more, and exhaust memory. */
const MAX_PIXEL_COUNT = 52_000_000;
const MAX_PHOTO_EDGE_PX = 2048;
const THUMBNAIL_EDGE_PX = 256;
const DECODE_TIMEOUT_SECONDS = 20;

const SIGNATURE_SIZE_BYTES = 12;
const JPEG_PNG_OR_WEBP_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

/** Runs before sharp, which would also parse SVG, TIFF and other formats that no camera sends. */
function assertSupportedFormat(content: Buffer): void {
  const signature = content.toString('latin1', 0, SIGNATURE_SIZE_BYTES);
  if (HEIC_SIGNATURE.test(signature)) {
    throw new ApiError('heic_not_supported', 'HEIC is not supported; convert the photo to JPEG');
  }
  if (!JPEG_PNG_OR_WEBP_SIGNATURE.test(signature)) {
    throw new ApiError('not_a_photo', 'The content is not a JPEG, PNG or WebP image');
  }
}

function throwDamagedPhotoError(): never {
  throw new ApiError('media_damaged', 'The image is truncated or corrupt');
}

/** Re-encodes `content` as an upright JPEG. sharp copies no metadata unless it is asked to. */
export async function sanitizePhoto(content: Buffer): Promise<Buffer> {
  assertSupportedFormat(content);
  // The default, failOn 'warning', rejects usable JPEG files from some phones.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDamagedPhotoError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'too_many_pixels',
      `${width}x${height} pixels exceed MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`,
    );
  }
  return image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .toBuffer()
    .catch(throwDamagedPhotoError);
}

export function createThumbnail(photo: Buffer): Promise<Buffer> {
  return sharp(photo).resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX).jpeg({ quality: 60 }).toBuffer();
}
