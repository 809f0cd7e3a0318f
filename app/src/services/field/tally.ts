import { FIELD_LIMITS } from '@stockbed/domain';

/** What the keypad holds for one listing. */
export interface Tally {
  /** The sum of the groups counted before the one being typed. */
  earlier: number | null;
  typed: number | null;
  reserved: number;
  field: 'typed' | 'reserved';
  /** The next digit starts a new figure. */
  replaces: boolean;
}

/** A number is a digit. */
export type TallyKey = number | 'add' | 'erase';

export const openTally = (counted: number | null, reserved: number): Tally => ({
  earlier: null,
  typed: counted,
  reserved,
  field: 'typed',
  replaces: true,
});

/** Null until something is entered: not counted is never 0. */
export const countedOf = ({ earlier, typed }: Tally) =>
  earlier === null ? typed : earlier + (typed ?? 0);

export const turnTo = (tally: Tally, field: Tally['field']): Tally => ({
  ...tally,
  field,
  replaces: true,
});

const dropDigit = (figure: number) => Math.floor(figure / 10);

function erase({ field, earlier, typed, reserved }: Tally): Partial<Tally> {
  if (field === 'reserved') return { reserved: dropDigit(reserved) };
  return typed === null ? { earlier: null, typed: earlier } : { typed: dropDigit(typed) || null };
}

function effectOf(tally: Tally, key: TallyKey): Partial<Tally> {
  if (key === 'erase') return erase(tally);
  if (key === 'add') return { earlier: countedOf(tally), typed: null, field: 'typed' };
  const soFar = tally.replaces ? 0 : (tally[tally.field] ?? 0);
  return { [tally.field]: soFar * 10 + key };
}

/** Null when the key would give more than a listing can hold. */
export function press(tally: Tally, key: TallyKey): Tally | null {
  const next = { ...tally, ...effectOf(tally, key), replaces: false };
  const fits =
    (countedOf(next) ?? 0) <= FIELD_LIMITS.quantity.max + next.reserved &&
    next.reserved <= FIELD_LIMITS.reserved.max;
  return fits ? next : null;
}
