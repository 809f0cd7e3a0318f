/** Each lands on a multiple of `step` cents, less `under`. */
const GRIDS = {
  cent: { step: 1, under: 0 },
  five: { step: 5, under: 0 },
  half: { step: 50, under: 0 },
  whole: { step: 100, under: 0 },
  ninetyNine: { step: 100, under: 1 },
} satisfies Record<Rounding, object>;

export const ROUNDINGS = ['cent', 'five', 'half', 'whole', 'ninetyNine'] as const;
export type Rounding = (typeof ROUNDINGS)[number];

export interface PriceChange {
  by: 'percent' | 'amount';
  /** Hundredths of a percent, or cents. A cut is negative. */
  hundredths: number;
  rounding: Rounding;
}

/** In ten-thousandths of a cent every percentage of a price is a whole number. */
const SCALE = 10_000;

/**
 * The new price in cents, rounded once, with a half going up. Where rounding would turn a rise
 * into a cut, or a cut into a rise, the price stays. A deep cut can give zero or less.
 */
export function reprice(cents: number, { by, hundredths, rounding }: PriceChange): number {
  const exact = by === 'percent' ? cents * (SCALE + hundredths) : (cents + hundredths) * SCALE;
  const { step, under } = GRIDS[rounding];
  const rounded = Math.round((exact + under * SCALE) / (step * SCALE)) * step - under;
  return hundredths < 0 ? Math.min(rounded, cents) : Math.max(rounded, cents);
}
