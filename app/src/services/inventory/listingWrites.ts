import type { Listing, ListingEdit, Ruling } from '@stockbed/domain';
import type { Db } from '../database/database';
import { allowed } from '../outbox/enqueue';
import type { LocalListing } from '../outbox/types';
import { syncStateOf, viewOf } from '../outbox/view';
import { openWrite, uploadedPhotoSwapper } from '../outbox/writeContext';
import type { WriteOptions, Writer } from '../outbox/writer';
import { idOfChange, stageListingChange, type ListingChange } from './listingChanges';
import { toLocalListing } from './listingReads';

/** How many changes are staged between two reports of progress. */
const STEP = 250;

interface BulkOptions extends WriteOptions {
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

async function withUploadedPhotos(db: Db, changes: ListingChange[]): Promise<ListingChange[]> {
  const swap = await uploadedPhotoSwapper(
    db,
    changes.flatMap((change) => [
      'seen' in change ? change.seen : {},
      'edit' in change ? change.edit : {},
    ]),
  );
  return changes.map((change) => ({
    ...change,
    ...('seen' in change && { seen: swap(change.seen) }),
    ...('edit' in change && { edit: swap(change.edit) }),
  }));
}

export function createListingWrites({ database, commit, newId }: Writer) {
  async function stage(db: Db, changes: ListingChange[]) {
    const context = await openWrite(db, changes.map(idOfChange), newId);
    const current = await withUploadedPhotos(db, changes);
    return { context, rulings: current.map((change) => stageListingChange(change, context)) };
  }

  async function store(db: Db, changes: ListingChange[]) {
    const { context, rulings } = await stage(db, changes);
    rulings.forEach(allowed);
    await context.entries.save();
    return changes.map((change) => {
      const entry = context.entries.get('listing', idOfChange(change));
      return toLocalListing({
        view: viewOf(entry, context.supplier),
        syncState: syncStateOf(entry),
      });
    });
  }

  /**
   * The one write path. It stores every change and its op in one transaction, or throws
   * `RefusedError` and stores none. It gives each listing as screens now show it: null when it is
   * gone, and with `syncState` conflict when the change went to review instead of taking effect.
   */
  function write(changes: ListingChange[], options: BulkOptions = {}) {
    return commit(options, async (db) => {
      const listings: (LocalListing | null)[] = [];
      while (listings.length < changes.length) {
        listings.push(...(await store(db, changes.slice(listings.length, listings.length + STEP))));
        options.onProgress?.(listings.length / changes.length);
      }
      return listings;
    });
  }

  const writeOne = async (change: ListingChange, options?: WriteOptions) =>
    (await write([change], options))[0] ?? null;

  return {
    write,
    /** What `write` would make of each change, or why it would refuse it. Stores nothing. */
    preview: (changes: ListingChange[]): Promise<Ruling<Listing | null>[]> =>
      database.read(async (db) => (await stage(db, changes)).rulings),
    create: (edit: ListingEdit, options?: WriteOptions) =>
      writeOne({ kind: 'create', id: newId(), edit }, options),
    update: (seen: Listing, edit: ListingEdit, options?: WriteOptions) =>
      writeOne({ kind: 'update', seen, edit }, options),
    delete: (seen: Listing, options?: WriteOptions) => writeOne({ kind: 'delete', seen }, options),
  };
}
