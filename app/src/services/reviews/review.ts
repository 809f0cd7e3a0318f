import {
  canAct,
  type ApiError,
  type Entity,
  type ListingAction,
  type StockReason,
  type Supplier,
} from '@stockbed/domain';
import type { Entry, Hold, LocalOp, StockRecord } from '../outbox/types';
import {
  expectedRecord,
  FIELDS_OF,
  heldOps,
  isListing,
  lostByServer,
  pickFields,
  viewOf,
} from '../outbox/view';
import type { ShownDraft } from '../outbox/writer';
import { compare, type Comparison } from './fieldChoices';

export type ReviewAction = ListingAction | 'makePrimary';

/** A conflict draft, set out for the user to decide on. */
export interface Review extends Comparison, ShownDraft {
  entity: Entity;
  /** The server's record, whose fields are "theirs". For `recreate`, the user's own version. */
  subject: StockRecord;
  /** `deleted` is an edit of something that was deleted elsewhere. */
  cause: Hold['cause'] | 'deleted';
  /** The server's reason, when the cause is `refused`. */
  error: ApiError | null;
  /** What applying does. `recreate` is "Save as new", and has no choices. */
  intent: 'edit' | 'recreate' | 'delete';
  /** What the user also asked for. It is not `possible` when the server's status rules it out. */
  action: { name: ReviewAction; possible: boolean } | null;
  stockReason: StockReason | undefined;
  /** The version that the user's first change was made on. */
  seenVersion: number;
  /** Nothing overlaps or is in doubt, so it can be applied along with others unseen. */
  straightforward: boolean;
  /** Changes whenever the draft or the server's record does. */
  stamp: string;
}

function withoutLostPhotos(draft: LocalOp[]): LocalOp[] {
  const lost = draft.flatMap(({ hold }) => (hold?.cause === 'photoLost' ? hold.key : []));
  return draft.map((op) => {
    const photos = op.edit.photos?.filter(({ key }) => !lost.includes(key));
    return photos ? { ...op, edit: { ...op.edit, photos } } : op;
  });
}

function actionOf(draft: LocalOp[], current: StockRecord | null): Review['action'] {
  if (draft.some(({ edit }) => edit.isPrimary)) return { name: 'makePrimary', possible: true };
  const name = draft.flatMap(({ edit }) => edit.action ?? []).at(-1);
  const status = current && isListing(current) ? current.status : 'draft';
  return name ? { name, possible: canAct(status, name) } : null;
}

function intentOf(draft: LocalOp[], current: StockRecord | null): Review['intent'] {
  if (!current) return 'recreate';
  return draft.at(-1)?.op === 'delete' ? 'delete' : 'edit';
}

/** Rebuilt on a record that was edited after the restore, so it may undo a colleague's later step. */
const mayBeOutdated = (op: LocalOp) =>
  lostByServer(op) && op.op === 'update' && Object.keys(op.seen).length === 0;

export function reviewOf(entry: Entry, supplier: Supplier): Review | null {
  const draft = withoutLostPhotos(heldOps(entry));
  const hold = draft[0]?.hold;
  const subject = viewOf(entry, supplier);
  if (!hold || !subject) return null;

  const fields = FIELDS_OF[entry.entity];
  const current = expectedRecord(entry, supplier);
  const comparison = compare(draft, current ?? {}, fields);
  const cause = entry.deleted ? 'deleted' : hold.cause;
  const intent = intentOf(draft, current);
  const action = actionOf(draft, current);
  const choices = intent === 'edit' ? comparison.choices : [];
  const opIds = draft.map((op) => op.id);
  return {
    ...comparison,
    mine: current ? comparison.mine : { ...pickFields(subject, fields), ...comparison.mine },
    choices,
    entity: entry.entity,
    entityId: entry.id,
    opIds,
    subject,
    cause,
    error: (hold.cause === 'refused' && hold.error) || null,
    intent,
    action,
    stockReason: draft.flatMap(({ edit }) => edit.stockReason ?? []).at(-1),
    seenVersion: draft[0]?.baseVersion ?? 0,
    straightforward:
      (cause === 'conflict' || cause === 'restored') &&
      intent !== 'delete' &&
      action?.possible !== false &&
      !draft.some(mayBeOutdated) &&
      choices.every(({ overlaps }) => !overlaps),
    stamp: [current?.version, current?.updatedAt, ...opIds].join(),
  };
}

/** A stock count's figures and nothing else, on a listing whose stock was also changed elsewhere. */
export const isDisputedCount = ({ cause, action, stockReason, choices }: Review) =>
  cause === 'conflict' &&
  stockReason === 'recount' &&
  action === null &&
  choices.some(({ overlaps }) => overlaps) &&
  choices.every(
    ({ field, suggested }) =>
      suggested !== 'both' && (field === 'quantity' || field === 'reserved'),
  );
