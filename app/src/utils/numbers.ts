import { toCents } from '@stockbed/domain';

const GROUPED_WHOLE = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d*)$/;

const digitsOf = (text: string) => text.replace(/\D/g, '');

/**
 * What was typed, with a point for its decimal mark: "45,50" and "1.045,50" give "45.50" and
 * "1045.50". Blank gives null. What is no number stays no number, for a schema to refuse.
 */
export function decimalText(typed: string): string | null {
  const text = typed
    .trim()
    .replace(
      GROUPED_DECIMAL,
      (_, whole: string, __, fraction: string) => `${digitsOf(whole)}.${fraction}`,
    )
    .replace(',', '.')
    .replace(/^\.(?=\d)/, '0.')
    .replace(/(\d)\.$/, '$1');
  return text || null;
}

/** Null for blank, and NaN for what is no number. */
export function parseDecimal(typed: string): number | null {
  const text = decimalText(typed);
  if (text === null) return null;
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : NaN;
}

/** Like `parseDecimal`, but a count has no fraction, so "1,150" and "1.150" are both 1150. */
export const parseCount = (typed: string) =>
  parseDecimal(GROUPED_WHOLE.test(typed.trim()) ? digitsOf(typed) : typed);

/** A typed price in whole cents. Null for blank, and NaN for what is no price. */
export function parseCents(typed: string): number | null {
  const text = decimalText(typed);
  if (text === null) return null;
  return /^\d+(\.\d{1,2})?$/.test(text) ? toCents(text) : NaN;
}

/** A count that fits a badge. */
export const shortCount = (count: number) => (count > 99 ? '99+' : String(count));
