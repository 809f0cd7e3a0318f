import type { Listing } from '@stockbed/domain';
import { clampQuantity, type ListingChange } from '../inventory/listingChanges';
import type { Side } from '../reviews/fieldChoices';
import {
  availableOf,
  sameStock,
  standingOf,
  stockOf,
  type CountLine,
  type Stock,
} from './countLine';

/** How many plants of each listing should have been standing when the count began. */
export type Opening = Record<string, number | null>;

/** A counted listing whose figures are not those on record. */
export interface Difference {
  listing: Listing;
  line: CountLine;
  /** What the count alone makes of it. */
  found: Stock;
  /**
   * Set when its stock was also changed during the count. Only the user knows whether the plants
   * moved before or after they were counted.
   */
  question: {
    /** Names what is asked, so that an answer lapses when the figures change again. */
    key: string;
    was: Stock;
    outcomes: Record<Side, Stock>;
  } | null;
}

export type Answers = Partial<Record<string, Side>>;

/** The stock before a change that the count may not have taken in. Null when there was none. */
function stockBeforeChange(listing: Listing, line: CountLine, opening: Opening): Stock | null {
  if (!sameStock(listing, line.seen)) return line.seen;
  // A sale that was only set aside as reserved is already part of the sum on the keypad.
  const [atStart, now] = [opening[listing.id], standingOf(listing)];
  if (atStart == null || now === null || atStart === now) return null;
  return { quantity: atStart - (listing.reserved ?? 0), reserved: listing.reserved };
}

function questionAbout(listing: Listing, found: Stock, was: Stock): Difference['question'] {
  const withChange = (field: keyof Stock) =>
    clampQuantity((found[field] ?? 0) + (listing[field] ?? 0) - (was[field] ?? 0));
  const outcomes = {
    both: { quantity: withChange('quantity'), reserved: withChange('reserved') },
    mine: found,
    theirs: stockOf(listing),
  };
  return { key: JSON.stringify([listing.id, outcomes]), was, outcomes };
}

/** Sets the counted lines beside the listings as they are now. Uncounted listings have none. */
export function findDifferences(
  count: { lines: ReadonlyMap<string, CountLine>; opening: Opening },
  listings: Listing[],
): Difference[] {
  return listings.flatMap((listing) => {
    const line = count.lines.get(listing.id);
    if (!line) return [];
    const found = { quantity: availableOf(line), reserved: line.reserved };
    // A line that confirmed the record has nothing to set against a later sale.
    if (sameStock(found, line.seen)) return [];
    const was = stockBeforeChange(listing, line, count.opening);
    return { listing, line, found, question: was && questionAbout(listing, found, was) };
  });
}

/** What saving would leave. Null while its question is open. */
export function outcomeOf({ found, question }: Difference, answers: Answers): Stock | null {
  if (!question) return found;
  const side = answers[question.key];
  return side ? question.outcomes[side] : null;
}

/** The writes that save a count. A listing whose question is open is left as it is. */
export function countChanges(differences: Difference[], answers: Answers): ListingChange[] {
  return differences.flatMap((difference): ListingChange[] => {
    const { listing } = difference;
    const stock = outcomeOf(difference, answers);
    if (!stock || sameStock(stock, listing)) return [];
    const reserved = stock.reserved === (listing.reserved ?? 0) ? listing.reserved : stock.reserved;
    const edit = { quantity: stock.quantity, reserved, stockReason: 'recount' } as const;
    return [{ kind: 'update', seen: listing, edit }];
  });
}
