import { fromCents, type Listing, type ListingEdit } from '@stockbed/domain';

export const ADJUST_MODES = ['set', 'add', 'subtract'] as const;
export const ADJUST_REASONS = ['sold', 'loss', 'newStock', 'recount'] as const;

type Mode = (typeof ADJUST_MODES)[number];
type Reason = (typeof ADJUST_REASONS)[number];

const USUAL_MODE: Record<Reason, Mode> = {
  sold: 'subtract',
  loss: 'subtract',
  newStock: 'add',
  recount: 'set',
};

/** What the user has entered in Quick adjust. What they have not touched is absent. */
export interface Adjustment {
  mode: Mode;
  reason?: Reason;
  /** Null while the box is blank or holds no number. */
  amount?: number | null;
  cents?: number | null;
}

/** Until a number is entered, a reason also chooses its usual mode: a sale subtracts. */
export function toggleReason(adjustment: Adjustment, reason: Reason): Adjustment {
  if (adjustment.reason === reason) return { ...adjustment, reason: undefined };
  const mode = adjustment.amount === undefined ? USUAL_MODE[reason] : adjustment.mode;
  return { ...adjustment, reason, mode };
}

function quantityEdit({ quantity }: Pick<Listing, 'quantity'>, { mode, amount }: Adjustment) {
  if (amount === undefined) return {};
  if (mode === 'set') return { quantity: amount, quantityMode: 'set' } as const;
  const difference = (amount ?? 0) * (mode === 'add' ? 1 : -1);
  return { quantity: (quantity ?? 0) + difference, quantityMode: 'adjust' } as const;
}

export function editOf(listing: Pick<Listing, 'quantity'>, adjustment: Adjustment): ListingEdit {
  const { cents, reason } = adjustment;
  return {
    ...quantityEdit(listing, adjustment),
    ...(cents !== undefined && { unitPrice: cents === null ? null : fromCents(cents) }),
    stockReason: reason,
  };
}
