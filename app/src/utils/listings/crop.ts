import { PHOTO_LIMITS } from '@stockbed/domain';

export interface Size {
  width: number;
  height: number;
}

/** Width over height. The original shape is the photo's own. */
const RATIOS = { original: null, square: 1, tall: 3 / 4, wide: 4 / 3 };

export const CROP_SHAPES = ['original', 'square', 'tall', 'wide'] as const;
export const MAX_ZOOM = 6;

/** Which part of a photo to keep. Whatever its values, the part lies inside the photo. */
export interface Crop {
  photo: Size;
  /** Clockwise: 0, 90, 180 or 270. */
  degrees: number;
  shape: (typeof CROP_SHAPES)[number];
  /** At 1 the frame takes in as much of the photo as its shape allows. */
  zoom: number;
  /** The frame's centre, in pixels from the centre of the turned photo. */
  x: number;
  y: number;
}

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

export const wholePhoto = (photo: Size): Crop => ({
  photo,
  degrees: 0,
  shape: 'original',
  zoom: 1,
  x: 0,
  y: 0,
});

/** The largest box of a given width-to-height ratio that fits in `bounds`. */
export function fitInside(bounds: Size, ratio: number): Size {
  const width = Math.min(bounds.width, bounds.height * ratio);
  return { width, height: width / ratio };
}

const turnedSize = ({ photo, degrees }: Crop): Size =>
  degrees % 180 === 0 ? photo : { width: photo.height, height: photo.width };

/** How much of the photo is in the frame, in the photo's pixels. */
export function framedSize(crop: Crop): Size {
  const turned = turnedSize(crop);
  const { width, height } = fitInside(turned, RATIOS[crop.shape] ?? turned.width / turned.height);
  return { width: width / crop.zoom, height: height / crop.zoom };
}

function keptInside(crop: Crop): Crop {
  const turned = turnedSize(crop);
  const framed = framedSize(crop);
  const slackX = (turned.width - framed.width) / 2;
  const slackY = (turned.height - framed.height) / 2;
  return { ...crop, x: clamp(crop.x, -slackX, slackX), y: clamp(crop.y, -slackY, slackY) };
}

/** Moves the photo under the frame, by its own pixels. */
export const drag = (crop: Crop, right: number, down: number) =>
  keptInside({ ...crop, x: crop.x - right, y: crop.y - down });

export const zoomBy = (crop: Crop, factor: number) =>
  keptInside({ ...crop, zoom: clamp(crop.zoom * factor, 1, MAX_ZOOM) });

/** A quarter turn clockwise, around what is in the frame. */
export const rotate = (crop: Crop) =>
  keptInside({ ...crop, degrees: (crop.degrees + 90) % 360, x: -crop.y, y: crop.x });

export const reshape = (crop: Crop, shape: Crop['shape']) => keptInside({ ...crop, shape });

/** The whole pixels to cut from the turned photo. */
export function cutOf(crop: Crop) {
  const turned = turnedSize(crop);
  const framed = framedSize(crop);
  const width = clamp(Math.round(framed.width), 1, turned.width);
  const height = clamp(Math.round(framed.height), 1, turned.height);
  const origin = (spare: number, shift: number) => clamp(Math.round(spare / 2 + shift), 0, spare);
  return {
    originX: origin(turned.width - width, crop.x),
    originY: origin(turned.height - height, crop.y),
    width,
    height,
  };
}

/** The size at which a cut is stored. A small one is never enlarged. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LIMITS.longEdgePx / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}
