import { toCents } from '@stockbed/domain';

const LOCALE = 'en-US';

const MINUTES_IN = { day: 24 * 60, hour: 60, minute: 1 };

export const figure = (value: number) => value.toLocaleString(LOCALE);

export const counted = (count: number, noun: string) =>
  `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;

export const money = (price: string | null, currency: string) =>
  price &&
  Number(price).toLocaleString(LOCALE, { style: 'currency', currency, minimumFractionDigits: 2 });

/** By what share a price moved: 0.1 is ten percent up. */
export const priceShift = (before: string | null, after: string | null) =>
  before && after ? toCents(after) / toCents(before) - 1 : 0;

export const signedPercent = (share: number) =>
  share.toLocaleString(LOCALE, {
    style: 'percent',
    signDisplay: 'exceptZero',
    maximumFractionDigits: 1,
  });

/** A span, not a time of day, because the server does not know the reader's time zone. */
export function timeAgo(timestamp: string): string {
  const minutes = (Date.now() - Date.parse(timestamp)) / 60_000;
  for (const [unit, length] of Object.entries(MINUTES_IN)) {
    if (minutes >= length) return `${counted(Math.floor(minutes / length), unit)} ago`;
  }
  return 'just now';
}
