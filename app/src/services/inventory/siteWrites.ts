import {
  allow,
  createSite,
  deleteSite,
  problemsOf,
  refuseFields,
  siteEditSchema,
  type Ruling,
  type Site,
  type SiteEdit,
} from '@stockbed/domain';
import type { Db } from '../database/database';
import { allowed, baseFor, changesFrom, enqueue } from '../outbox/enqueue';
import { syncStateOf } from '../outbox/view';
import { openWrite, type WriteContext } from '../outbox/writeContext';
import type { WriteOptions, Writer } from '../outbox/writer';
import { ACTIVE_STATUSES } from './listingFilter';
import { countListings } from './listingReads';

type SiteChange =
  | { kind: 'create'; id: string; edit: SiteEdit }
  | { kind: 'update'; seen: Site; edit: SiteEdit }
  | { kind: 'delete'; seen: Site };

const idOf = (change: SiteChange) => (change.kind === 'create' ? change.id : change.seen.id);

/** Checks a change by the rules and queues it. */
export async function stageSiteChange(
  db: Db,
  change: SiteChange,
  context: WriteContext,
): Promise<Ruling<unknown>> {
  const entry = context.entries.get('location', idOf(change));
  const seen = change.kind === 'create' ? undefined : change.seen;
  const current = seen && baseFor(entry, seen, context);
  const queueIf = (ruling: Ruling<unknown>, edit: SiteEdit) => {
    const staged = { op: change.kind, edit, base: current ?? seen, conflicts: current === null };
    if (ruling.ok) enqueue(entry, staged, context);
    return ruling;
  };

  if (change.kind === 'delete') {
    const listings = await countListings(db, { siteId: entry.id, statuses: ACTIVE_STATUSES });
    return queueIf(deleteSite(listings), {});
  }

  const parsed = siteEditSchema.safeParse(change.edit);
  if (!parsed.success) return refuseFields(problemsOf(parsed.error));
  const edit: SiteEdit = changesFrom(entry, seen ?? {}, parsed.data);
  if (parsed.data.isPrimary && !seen?.isPrimary) edit.isPrimary = true;

  if (seen) return Object.keys(edit).length > 0 ? queueIf(allow(null), edit) : allow(null);
  const identity = { id: entry.id, supplierId: context.supplier.id };
  return queueIf(createSite(identity, edit, context.now), edit);
}

/** Each throws `RefusedError` when the rules turn it down, and gives the site's id and sync state. */
export function createSiteWrites({ commit, newId }: Writer) {
  const write = (change: SiteChange, options: WriteOptions = {}) =>
    commit(options, async (db) => {
      const context = await openWrite(db, [], newId);
      allowed(await stageSiteChange(db, change, context));
      await context.entries.save();
      const entry = context.entries.get('location', idOf(change));
      return { id: entry.id, syncState: syncStateOf(entry) };
    });

  return {
    create: (edit: SiteEdit, options?: WriteOptions) =>
      write({ kind: 'create', id: newId(), edit }, options),
    update: (seen: Site, edit: SiteEdit, options?: WriteOptions) =>
      write({ kind: 'update', seen, edit }, options),
    delete: (seen: Site, options?: WriteOptions) => write({ kind: 'delete', seen }, options),
  };
}
