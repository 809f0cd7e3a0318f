import { sameValue } from '@stockbed/domain';
import { clampQuantity } from '../inventory/listingChanges';
import type { FieldValues, LocalOp } from '../outbox/types';

export type ReviewField = keyof FieldValues;

/** `both` is the server's quantity with this phone's difference applied to it. */
export type Side = 'mine' | 'theirs' | 'both';

export interface FieldChoice {
  field: ReviewField;
  /** The other side changed this field too. */
  overlaps: boolean;
  /** Null when only the user can know. */
  suggested: Side | null;
}

export interface Comparison {
  /** What the user saw before editing. A field is absent where a restore has made that unknown. */
  was: FieldValues;
  mine: FieldValues;
  /** The quantity that `both` gives, when that can be chosen. */
  bothQuantity: number | null;
  /** Whether every change to the quantity was a difference, not a count. */
  adjusted: boolean;
  choices: FieldChoice[];
}

/** Replays the draft's quantities, since its later ops may have been made on the server's value. */
function replayQuantity(ops: LocalOp[], start: number | null | undefined) {
  return ops.reduce((quantity, { edit, seen }) => {
    const isDifference = edit.quantityMode === 'adjust' && edit.quantity != null;
    const difference = (edit.quantity ?? 0) - (seen.quantity ?? 0);
    return isDifference ? (quantity ?? 0) + difference : edit.quantity;
  }, start);
}

/** Sets a conflict draft beside the server's values. Nothing merges by itself, even equal values. */
export function compare(
  draft: LocalOp[],
  theirs: FieldValues,
  fields: readonly ReviewField[],
): Comparison {
  const opsOn = (field: ReviewField) => draft.filter(({ edit }) => edit[field] !== undefined);
  const changed = fields.filter((field) => opsOn(field).length > 0);
  const valuesBy = (valueOf: (field: ReviewField) => unknown): FieldValues =>
    Object.fromEntries(changed.map((field) => [field, valueOf(field)]));
  const was = valuesBy((field) => opsOn(field)[0]?.seen[field]);
  const mine = valuesBy((field) => opsOn(field).at(-1)?.edit[field]);

  const adjusted = opsOn('quantity').every(({ edit }) => edit.quantityMode === 'adjust');
  const replayed = replayQuantity(opsOn('quantity'), was.quantity);
  let bothQuantity: number | null = null;
  if (replayed != null) {
    mine.quantity = clampQuantity(replayed);
    if (was.quantity != null && theirs.quantity != null && theirs.quantity !== was.quantity) {
      bothQuantity = clampQuantity(theirs.quantity + replayed - was.quantity);
    }
  }

  const choices = changed.map((field): FieldChoice => {
    const overlaps = !sameValue(was[field], theirs[field]);
    if (field === 'quantity' && adjusted && bothQuantity !== null) {
      return { field, overlaps, suggested: 'both' };
    }
    const undisputed = !overlaps || sameValue(mine[field], theirs[field]);
    return { field, overlaps, suggested: undisputed ? 'mine' : null };
  });
  return { was, mine, bothQuantity, adjusted, choices };
}
