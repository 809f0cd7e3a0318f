import { repeat, type Brush, type Colour, type Point } from './brush';

interface FlowerForm {
  /** How many a plant carries. */
  count: number;
  draw(brush: Brush, at: Point, colour: Colour): void;
}

export const FLOWERS = {
  blossom: {
    count: 230,
    draw(brush, at, colour) {
      const [size, turn] = [brush.between(10, 17), brush.between(0, 72)];
      repeat(5, (petal) => brush.leaf('heart', at, size, turn + petal * 360, colour, 0.4));
      brush.dot(at, 2.5, 'yellow', 0);
    },
  },
  bloom: {
    count: 30,
    draw(brush, at, colour) {
      const [size, turn] = [brush.between(28, 42), brush.between(0, 60)];
      repeat(6, (petal) => brush.leaf('heart', at, size, turn + petal * 360, colour, -0.1));
      repeat(5, (petal) => brush.leaf('tiny', at, size, petal * 360, colour, 0.6));
      brush.dot(at, 5, 'yellow', 0.5);
    },
  },
  daisy: {
    count: 24,
    draw(brush, at, colour) {
      const size = brush.between(42, 60);
      repeat(14, (petal) => brush.leaf('narrow', at, size, petal * 360, colour, 0.3));
      brush.dot(at, size / 4, 'amber', -1.8);
    },
  },
  globe: {
    count: 17,
    draw(brush, [x, y], colour) {
      const radius = brush.between(40, 56);
      repeat(90, (progress) => {
        const [angle, reach] = [brush.between(0, 2 * Math.PI), Math.sqrt(1 - progress) * radius];
        const at: Point = [x + Math.cos(angle) * reach, y + Math.sin(angle) * reach];
        const light = progress - 0.5 + (y - at[1]) / radius / 2;
        repeat(4, (petal) => brush.leaf('tiny', at, 20, petal * 360 + reach * 9, colour, light));
      });
    },
  },
  spike: {
    count: 46,
    draw(brush, [x, y], colour) {
      const length = brush.between(80, 130);
      repeat(60, (rise) => {
        const across = (rise * length * x) / 600 + brush.between(-13, 13) * (1.1 - rise);
        brush.dot([x + across, y - rise * length], 5.5 - rise * 3, colour, brush.between(-0.8, 1));
      });
    },
  },
} satisfies Record<string, FlowerForm>;
export type Flower = keyof typeof FLOWERS;
