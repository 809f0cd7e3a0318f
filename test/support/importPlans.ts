import { randomUUID } from 'node:crypto';
import { previewEdit, stampOf, unsavedListing, type Listing } from '@stockbed/domain';
import { placeRows } from '../../app/src/services/imports/lines';
import { matchLines } from '../../app/src/services/imports/matching';
import { NO_DECISIONS, planImport } from '../../app/src/services/imports/plan';

const NOW = '2027-01-04T09:00:00.000Z';
export const HOLLY = {
  commonName: 'Inkberry',
  botanicalName: 'Ilex glabra',
  containerSize: '3 gal',
};
export const APPROVED = {
  status: 'approved',
  heightCm: 60,
  unitPrice: '21.00',
  photos: [{ key: 'a' }],
};

const blank = (id: string = randomUUID()) => unsavedListing(id, { id: 's', currency: 'USD' }, NOW);

/** An inventory in memory, into which files are imported one after another. */
export function nursery(...stock) {
  const listings: Listing[] = stock.map((fields) => ({
    ...blank(),
    version: 1,
    locationId: 'north',
    ...fields,
  }));
  let memory = { lines: {}, exports: {}, leftOut: [] };

  function plan(lines, { sheet = 'Shrubs', ...decisions } = {}) {
    const rows = lines.map(({ location, listingId, stamp, ...fields }, line) => ({
      line,
      fields,
      problems: [],
      location,
      listingId,
      stamp,
    }));
    const placed = placeRows(rows, ({ location }) => location ?? 'north');
    return planImport(
      {
        sheet,
        sheets: ['Shrubs', 'Trees', 'Week 1', 'Week 2', 'Week 3'],
        lines: placed,
        listings,
        memory,
        matches: matchLines(placed, listings, memory),
        skipped: [],
        siteIds: ['north', 'south'],
        hasQuantities: true,
        idFor: () => randomUUID(),
      },
      { ...NO_DECISIONS, ...decisions },
    );
  }

  function apply(lines, decisions = {}) {
    const planned = plan(lines, decisions);
    memory = planned.memory;
    for (const change of planned.changes) {
      if (change.kind === 'create') listings.push(previewEdit(blank(change.id), change.edit, NOW));
      if (change.kind === 'update') edit(listings.indexOf(change.seen), change.edit);
    }
    return planned;
  }

  function edit(index: number, changes) {
    listings[index] = previewEdit(listings[index], changes, NOW);
  }

  return {
    listings,
    plan,
    apply,
    edit,
    quantities: () => listings.map(({ quantity }) => quantity),
  };
}

export const exported = (listing: Listing, changes = {}) => ({
  ...HOLLY,
  quantity: listing.quantity,
  listingId: listing.id,
  stamp: stampOf(listing),
  ...changes,
});
