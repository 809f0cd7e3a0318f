import type { Listing } from '@stockbed/domain';

export type Stock = Pick<Listing, 'quantity' | 'reserved'>;

/** What was found of one listing. */
export interface CountLine {
  listingId: string;
  /** Every plant that stands there, sold or not. */
  counted: number;
  reserved: number;
  /** What the listing said when it was counted. */
  seen: Stock;
}

export const stockOf = ({ quantity, reserved }: Stock): Stock => ({ quantity, reserved });

export const sameStock = (a: Stock, b: Stock) =>
  a.quantity === b.quantity && (a.reserved ?? 0) === (b.reserved ?? 0);

/** How many plants should be standing there. Null when the quantity has never been given. */
export const standingOf = ({ quantity, reserved }: Stock) =>
  quantity === null ? null : quantity + (reserved ?? 0);

type Figures = Pick<CountLine, 'counted' | 'reserved'>;

export const availableOf = ({ counted, reserved }: Figures) => Math.max(0, counted - reserved);

/** How many reserved plants were not found. */
export const shortfallOf = ({ counted, reserved }: Figures) => Math.max(0, reserved - counted);

export const lineOf = (
  listing: Listing,
  counted: number,
  reserved = listing.reserved ?? 0,
): CountLine => ({ listingId: listing.id, counted, reserved, seen: stockOf(listing) });
