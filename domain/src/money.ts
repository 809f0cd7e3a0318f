import { z } from 'zod';
import { FIELD_LIMITS } from './limits';
import { asProblem } from './values';

const DECIMAL = /^\d{1,12}(\.\d{1,2})?$/;

/** Money is decimal text such as "45.00". Sums and comparisons use whole cents. */
export function toCents(price: string): number {
  const [whole, fraction = ''] = price.split('.');
  return Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
}

export function fromCents(cents: number): string {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

/** Gives every price two decimals, so that "45" and "45.00" are the same value. */
export const priceSchema = z
  .string(asProblem('not_a_price'))
  .regex(DECIMAL, { ...asProblem('not_a_price'), abort: true })
  .refine(
    (price) => toCents(price) <= FIELD_LIMITS.unitPrice.max * 100,
    asProblem('price_too_high'),
  )
  .overwrite((price) => fromCents(toCents(price)));
