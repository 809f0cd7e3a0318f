import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A real JPEG of random colours, so that no two are the same photo. */
export const makeJpeg = ({ width = 64, height = 48 } = {}) =>
  sharp(randomBytes(4 * 4 * 3), { raw: { width: 4, height: 4, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .jpeg()
    .toBuffer();
