import { createHash } from 'node:crypto';

/** Hue, saturation and lightness. */
export const COLOURS = {
  green: [105, 42, 36],
  deepGreen: [128, 38, 27],
  freshGreen: [88, 50, 42],
  greyGreen: [120, 15, 48],
  blueGreen: [178, 22, 47],
  gold: [62, 56, 43],
  straw: [40, 50, 70],
  amber: [26, 78, 49],
  wine: [348, 48, 30],
  red: [358, 62, 44],
  pink: [335, 68, 76],
  rose: [328, 58, 57],
  purple: [268, 48, 50],
  lilac: [258, 52, 72],
  blue: [222, 62, 68],
  yellow: [46, 92, 54],
  white: [60, 35, 91],
  bark: [26, 24, 30],
} as const;
export type Colour = keyof typeof COLOURS;

/** Outlines one unit long, growing upward from the origin. */
export const LEAVES = {
  oval: 'M0 0C.42-.2.36-.72 0-1C-.36-.72-.42-.2 0 0',
  narrow: 'M0 0C.18-.3.16-.7 0-1C-.16-.7-.18-.3 0 0',
  heart: 'M0-.1C.5.15.66-.55 0-1C-.66-.55-.5.15 0-.1',
  lobed: 'M0 0L.5-.12L.22-.3L.56-.72L.14-.52L0-1.05L-.14-.52L-.56-.72L-.22-.3L-.5-.12Z',
  needle: 'M0 0L.4-.55L.08-.3L.24-.9L.03-.5L0-1.15L-.03-.5L-.24-.9L-.08-.3L-.4-.55Z',
  tiny: 'M0 0C.3-.1.28-.55 0-.58C-.28-.55-.3-.1 0 0',
} as const;
export type Leaf = keyof typeof LEAVES;

/** An edge is slow to draw, and hardly shows on a smaller leaf. */
const EDGED_FROM_PX = 60;

/** Pixels from where the stem leaves the soil. Up is negative. */
export type Point = [x: number, y: number];

/** Collects SVG shapes. The same seed gives the same picture. */
export function createBrush(seed: string) {
  const shapes: string[] = [];
  let state = createHash('sha256').update(seed).digest().readUInt32BE();

  function between(low: number, high: number) {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  }

  /** `light` runs from -1 in deep shade to 1 in full sun. */
  function shade(colour: Colour, light: number) {
    const [hue, saturation, lightness] = COLOURS[colour];
    const lit = Math.min(99, lightness + light * 13 + between(-3, 3));
    return `hsl(${Math.round(hue + between(-6, 6))},${saturation}%,${Math.round(lit)}%)`;
  }

  return {
    between,
    svg: () => shapes.join(''),
    leaf(leaf: Leaf, at: Point, size: number, degrees: number, colour: Colour, light: number) {
      const transform = `translate(${at}) rotate(${degrees}) scale(${size})`;
      const edge =
        size < EDGED_FROM_PX
          ? ''
          : `stroke="${shade(colour, light - 0.6)}" stroke-width="${1 / size}"`;
      shapes.push(
        `<path d="${LEAVES[leaf]}" transform="${transform}" fill="${shade(colour, light)}" ${edge}/>`,
      );
    },
    stem([from, bend, to]: [Point, Point, Point], width: number, colour: Colour, light = 0) {
      shapes.push(
        `<path d="M${from}Q${bend} ${to}" fill="none" stroke="${shade(colour, light)}"
          stroke-width="${width}" stroke-linecap="round"/>`,
      );
    },
    dot([x, y]: Point, radius: number, colour: Colour, light: number) {
      shapes.push(`<circle cx="${x}" cy="${y}" r="${radius}" fill="${shade(colour, light)}"/>`);
    },
  };
}
export type Brush = ReturnType<typeof createBrush>;

/** Calls `draw` with its progress, from 0 up to 1. */
export function repeat(times: number, draw: (progress: number) => void) {
  for (let index = 0; index < times; index++) draw(index / times);
}
