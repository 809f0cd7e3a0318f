import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CROP_SHAPES,
  cutOf,
  drag,
  reshape,
  rotate,
  storedSize,
  wholePhoto,
  zoomBy,
  type Crop,
} from './crop';

const twelveMegapixels = wholePhoto({ width: 4000, height: 3000 });

test('an untouched photo is kept whole, at a long edge of 2048', () => {
  const cut = cutOf(twelveMegapixels);
  expect(cut).toEqual({ originX: 0, originY: 0, width: 4000, height: 3000 });
  expect(storedSize(cut)).toEqual({ width: 2048, height: 1536 });
});

test('a small cut is not enlarged', () => {
  expect(storedSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});

test('zooming and reshaping keep the middle of the photo', () => {
  expect(cutOf(reshape(zoomBy(twelveMegapixels, 2), 'square'))).toEqual({
    originX: 1250,
    originY: 750,
    width: 1500,
    height: 1500,
  });
});

test('dragging stops at the edge, and dragging back moves at once', () => {
  const atCorner = drag(zoomBy(twelveMegapixels, 2), 9000, 9000);
  expect(cutOf(atCorner)).toMatchObject({ originX: 0, originY: 0 });
  expect(cutOf(drag(atCorner, -10, -20))).toMatchObject({ originX: 10, originY: 20 });
});

test('a quarter turn takes the framed top left corner to the top right', () => {
  const topLeft = drag(zoomBy(twelveMegapixels, 2), 9000, 9000);
  expect(cutOf(rotate(topLeft))).toEqual({ originX: 1500, originY: 0, width: 1500, height: 2000 });
  expect(cutOf(rotate(rotate(rotate(rotate(topLeft)))))).toEqual(cutOf(topLeft));
});

test('no run of gestures cuts outside the photo or stores more than 2048 px', () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  const distance = fc.integer({ min: -20_000, max: 20_000 });
  const gesture = fc.oneof(
    fc.constant(rotate),
    fc.tuple(distance, distance).map(
      ([x, y]) =>
        (crop: Crop) =>
          drag(crop, x, y),
    ),
    fc.double({ min: 0.1, max: 10, noNaN: true }).map((by) => (crop: Crop) => zoomBy(crop, by)),
    fc.constantFrom(...CROP_SHAPES).map((shape) => (crop: Crop) => reshape(crop, shape)),
  );
  fc.assert(
    fc.property(side, side, fc.array(gesture), (width, height, gestures) => {
      const crop = gestures.reduce((sofar, apply) => apply(sofar), wholePhoto({ width, height }));
      const cut = cutOf(crop);
      const upright = crop.degrees % 180 === 0;
      expect(Object.values(cut).every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
      expect(cut.originX + cut.width).toBeLessThanOrEqual(upright ? width : height);
      expect(cut.originY + cut.height).toBeLessThanOrEqual(upright ? height : width);
      for (const edge of Object.values(storedSize(cut))) {
        expect(edge).toBeGreaterThanOrEqual(1);
        expect(edge).toBeLessThanOrEqual(2048);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
