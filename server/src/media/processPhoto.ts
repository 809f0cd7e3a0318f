import { PHOTO_LIMITS } from '@stockbed/domain';
import sharp from 'sharp';
import { HttpError } from '../http/errors';
import { MB } from '../http/limits';

const MAX_MEGAPIXELS = 25;
const THUMB_EDGE_PX = 320;
/** About 220 dots an inch on an availability list, where a thousand must go in one e-mail. */
const PRINT_SIDE_PX = 128;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function refuseAsDamaged(): never {
  throw new HttpError('unreadable_file', 'The JPEG is damaged or incomplete.');
}

async function checkLimits(upload: Buffer): Promise<void> {
  if (upload.length > PHOTO_LIMITS.maxBytes) {
    throw new HttpError('too_large', `The photo is larger than ${PHOTO_LIMITS.maxBytes / MB} MB.`);
  }
  // Checked here, so that no other format's decoder ever sees an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError('unsupported_media', 'A photo must be a JPEG.');
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new HttpError('too_large', `The photo has more than ${MAX_MEGAPIXELS} megapixels.`);
  }
}

const fitWithin = (upload: Buffer, edge: number, quality: number) =>
  sharp(upload, { autoOrient: true })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);

/** Decodes the upload and encodes it anew: upright, within the size limit, and with no metadata. */
export async function processPhoto(upload: Buffer) {
  await checkLimits(upload);
  const full = await fitWithin(upload, PHOTO_LIMITS.longEdgePx, 86);
  const thumb = await fitWithin(full.data, THUMB_EDGE_PX, 72);
  const print = await sharp(thumb.data)
    .resize(PRINT_SIDE_PX, PRINT_SIDE_PX)
    .jpeg({ quality: 72 })
    .toBuffer();
  const { width, height } = full.info;
  return { width, height, files: { full: full.data, thumb: thumb.data, print } };
}
