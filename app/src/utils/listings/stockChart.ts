import type { StockEvent } from '@stockbed/domain';

export interface StockLevel {
  at: string;
  quantity: number;
}

/** The share of the width for which the latest quantity runs on, so that it can be seen. */
const TAIL = 0.08;

/** Each quantity that a listing has had, oldest first, from events that come newest first. */
export const levelsOf = (events: Pick<StockEvent, 'at' | 'quantity'>[]): StockLevel[] =>
  events
    .flatMap(({ at, quantity }) => (quantity?.to == null ? [] : { at, quantity: quantity.to }))
    .reverse();

export const peakOf = (levels: StockLevel[]) =>
  Math.max(1, ...levels.map(({ quantity }) => quantity));

/** An SVG path in steps, since stock stays level between two changes. Zero is at the foot. */
export function stepPath(levels: StockLevel[], width: number, height: number): string {
  const times = levels.map(({ at }) => Date.parse(at));
  const start = Math.min(...times);
  const span = Math.max(1, Math.max(...times) - start);
  const peak = peakOf(levels);
  const steps = levels.map(({ at, quantity }, index) => {
    const x = Math.round(((Date.parse(at) - start) / span) * width * (1 - TAIL));
    const y = Math.round(height * (1 - quantity / peak));
    return index === 0 ? `M${x} ${y}` : `H${x}V${y}`;
  });
  return `${steps.join('')}H${width}`;
}
