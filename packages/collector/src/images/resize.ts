import sharp from 'sharp';
import { digestOf } from '../digest';

export const MAX_IMAGE_BYTES = 10e6;
const MAX_PIXELS = 50e6;
/** A phone's full width at a little over twice its points. */
const LONGEST_SIDE = 900;
const DECODE_LIMIT_SECONDS = 10;
/** No SVG, which can cost any amount to draw. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

export const imageNameOf = (sourceUrl: string): string => digestOf(sourceUrl);
export const imagePathOf = (name: string): string => `/images/${name}`;

/** A WebP that fits a phone, without the original's metadata. Throws for anything but a picture. */
export async function resizeImage(bytes: Buffer): Promise<Buffer> {
  const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' });
  const { format } = await image.metadata();
  if (!FORMATS.includes(format)) throw new Error(`Pictures in ${format} are not accepted`);
  return image
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 75, effort: 2 })
    .timeout({ seconds: DECODE_LIMIT_SECONDS })
    .toBuffer();
}
