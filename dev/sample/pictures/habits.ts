import { repeat, type Brush, type Colour, type Leaf, type Point } from './brush';
import { FLOWERS, type Flower } from './flowers';

interface Foliage {
  leaf: Leaf;
  colour: Colour;
  flower?: { form: Flower; colour: Colour };
}

type DrawHabit = (brush: Brush, foliage: Foliage) => void;

interface Crown {
  bottom: number;
  top: number;
  radius: number;
  /** The share of the radius that the crown reaches at a height from 0 to 1. */
  outline(rise: number): number;
  leaves: number;
  leafSize: number;
}

const round = (rise: number) => Math.sqrt(1 - (2 * rise - 1) ** 2);
const domed = (rise: number) => round(rise ** 0.7);
const pointed = (rise: number) => Math.min(0.6 + rise * 6, 1.02 - rise);

function drawFlowers(brush: Brush, { flower }: Foliage, place: (progress: number) => Point) {
  if (!flower) return;
  const { count, draw } = FLOWERS[flower.form];
  repeat(count, (progress) => draw(brush, place(progress), flower.colour));
}

/** Leaves go on in sprays from the shaded inside outward, lit from the upper left. */
function drawCrown(brush: Brush, foliage: Foliage, crown: Crown) {
  const { bottom, top, radius, outline, leaves, leafSize } = crown;
  const pointAt = (across: number, rise: number): Point => [
    across * radius * outline(rise),
    -bottom - rise * (top - bottom),
  ];
  repeat(leaves / 8, (depth) => {
    const [across, rise] = [brush.between(-1, 1), brush.between(0, 1)];
    const [x, y] = pointAt(across, rise);
    const light = depth * 1.3 + rise * 0.7 - across * 0.35 - brush.between(0.6, 1.7);
    const scatter = () => brush.between(-0.6, 0.6) * leafSize;
    repeat(8, () => {
      const size = leafSize * brush.between(0.7, 1.2);
      const turn = across * 80 + brush.between(-70, 70);
      brush.leaf(foliage.leaf, [x + scatter(), y + scatter()], size, turn, foliage.colour, light);
    });
  });
  drawFlowers(brush, foliage, (rise) => pointAt(brush.between(-1, 1), 0.1 + rise * 0.9));
}

function drawFlowerStalks(brush: Brush, foliage: Foliage, spread: number, height: number) {
  const tips: Point[] = [];
  repeat(foliage.flower ? FLOWERS[foliage.flower.form].count : 0, (progress) => {
    const x = (progress * 2 - 1) * spread;
    const y = Math.abs(x) * 0.35 - height * brush.between(0.6, 1);
    brush.stem(
      [
        [x * 0.2, 0],
        [x * 0.5, y * 0.6],
        [x, y],
      ],
      3.5,
      foliage.colour,
    );
    tips.push([x, y]);
  });
  drawFlowers(brush, foliage, () => tips.pop() ?? [0, 0]);
}

/** A crown on branches that fork from the trunk at a height of `fork`. */
const woody =
  (fork: number, crown: Crown): DrawHabit =>
  (brush, foliage) => {
    brush.stem(
      [
        [0, 0],
        [brush.between(-12, 12), -fork / 2],
        [0, -fork],
      ],
      17,
      'bark',
    );
    repeat(5, (progress) => {
      const x = (progress - 0.4) * 1.6 * crown.radius * crown.outline(0.5);
      const y = -(crown.bottom + crown.top) / 2;
      brush.stem(
        [
          [0, -fork],
          [x * 0.3, (y - fork) / 2],
          [x, y],
        ],
        9,
        'bark',
        0.3,
      );
    });
    drawCrown(brush, foliage, crown);
  };

const grassy =
  (spread: number, height: number, droop: number): DrawHabit =>
  (brush, foliage) => {
    repeat(330, (depth) => {
      const lean = brush.between(-1, 1);
      const peak = -height * brush.between(0.5, 1);
      const tip: Point = [lean * spread, peak * (1 - droop * lean ** 2)];
      const bend: Point = [lean * spread * 0.4, peak * (0.6 + droop / 2)];
      brush.stem([[lean * 70, 0], bend, tip], brush.between(2, 5), foliage.colour, depth * 2 - 1);
    });
    drawFlowerStalks(brush, foliage, spread * 0.7, height * 0.98);
  };

const clump: DrawHabit = (brush, foliage) => {
  repeat(85, (depth) => {
    const degrees = brush.between(-80, 80);
    const [angle, reach] = [(degrees * Math.PI) / 180, 300 * (1 - depth) ** 0.7];
    const at: Point = [Math.sin(angle) * reach * 0.85, -Math.cos(angle) * reach - 40];
    brush.stem([[0, 0], [at[0] * 0.3, at[1] * 0.8], at], 5, foliage.colour, -0.5);
    const [size, turn] = [brush.between(110, 160), degrees * (1.2 + depth)];
    brush.leaf(foliage.leaf, at, size, turn, foliage.colour, depth * 1.5 - 0.6);
    brush.leaf('narrow', at, size * 0.85, turn, foliage.colour, depth * 1.5 - 0.2);
  });
};

const border: DrawHabit = (brush, foliage) => {
  drawCrown(brush, foliage, {
    bottom: 0,
    top: 230,
    radius: 210,
    outline: domed,
    leaves: 800,
    leafSize: 56,
  });
  drawFlowerStalks(brush, foliage, 270, 520);
};

const climber: DrawHabit = (brush, foliage) => {
  for (const x of [-170, 0, 170])
    brush.stem(
      [
        [x * 0.4, 0],
        [x * 0.7, -320],
        [x, -640],
      ],
      9,
      'straw',
      -1,
    );
  for (const y of [-300, -450, -600])
    brush.stem(
      [
        [y * 0.2 - 70, y],
        [0, y],
        [70 - y * 0.2, y],
      ],
      7,
      'straw',
      -1,
    );
  drawCrown(brush, foliage, {
    bottom: 0,
    top: 540,
    radius: 150,
    outline: (rise) => 0.3 + rise * 0.7,
    leaves: 520,
    leafSize: 50,
  });
};

export const HABITS = {
  standard: woody(240, {
    bottom: 230,
    top: 620,
    radius: 225,
    outline: round,
    leaves: 2000,
    leafSize: 32,
  }),
  spreading: woody(50, {
    bottom: 200,
    top: 580,
    radius: 310,
    outline: domed,
    leaves: 1900,
    leafSize: 36,
  }),
  upright: woody(150, {
    bottom: 140,
    top: 630,
    radius: 150,
    outline: domed,
    leaves: 1800,
    leafSize: 30,
  }),
  column: woody(30, {
    bottom: 15,
    top: 620,
    radius: 105,
    outline: domed,
    leaves: 2400,
    leafSize: 34,
  }),
  cone: woody(40, {
    bottom: 35,
    top: 620,
    radius: 235,
    outline: pointed,
    leaves: 3200,
    leafSize: 38,
  }),
  bush: woody(0, { bottom: 50, top: 520, radius: 250, outline: round, leaves: 1600, leafSize: 46 }),
  mound: woody(0, { bottom: 5, top: 390, radius: 260, outline: domed, leaves: 2400, leafSize: 40 }),
  fountain: grassy(370, 500, 0.8),
  sheaf: grassy(190, 540, 0.15),
  clump,
  border,
  climber,
} satisfies Record<string, DrawHabit>;
export type Habit = keyof typeof HABITS;
