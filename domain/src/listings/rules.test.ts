import { describe, expect, test } from 'vitest';
import { problemsOf } from '../problems';
import { deleteListing, editListing, listingEditSchema, unsavedListing } from './edit';
import { labelCode, listingIdOfLabel } from './label';
import { isLowStock, LISTING_STATUSES } from './listing';
import { reviewDecisionSchema, reviewListing } from './review';

const now = '2027-03-01T09:00:00.000Z';
const [north, south, gone] = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
const photo = (key) => ({ key, url: '', width: 4, height: 3 });
const blank = () => unsavedListing(north, { id: north, currency: 'USD' }, now);

const listing = (status, changes = {}) => ({
  ...blank(),
  commonName: 'Hornbeam',
  heightCm: 300,
  unitPrice: '45.00',
  quantity: 20,
  locationId: north,
  photos: [photo('a'), photo('b')],
  version: 4,
  contentVersion: 2,
  status,
  ...changes,
});

const edit = (before, changes) =>
  editListing(before, listingEditSchema.parse(changes), { now, hasSite: (id) => id !== gone });

describe('status', () => {
  test.each([
    ['submit', { draft: 'pending', rejected: 'pending' }],
    ['takeDown', { approved: 'withdrawn' }],
    ['relist', { withdrawn: 'pending' }],
  ])('%s moves only %j', (action, moves) => {
    for (const status of LISTING_STATUSES) {
      expect(edit(listing(status), { action }).value?.status).toBe(moves[status]);
    }
  });

  test('only drafts and rejected listings can be deleted', () => {
    const deletable = LISTING_STATUSES.filter((status) => deleteListing(listing(status)).ok);
    expect(deletable).toEqual(['draft', 'rejected']);
  });

  test.each([
    { commonName: 'Beech' },
    { botanicalName: 'Carpinus betulus' },
    { category: 'tree' },
    { heightCm: 301 },
    { spreadCm: 90 },
    { caliperMm: 60 },
    { containerSize: '70L' },
    { grade: '12/14' },
    { notes: 'Pleached' },
    { unitPrice: '45.01' },
    { photos: [photo('b'), photo('a')] },
  ])('%j sends an approved listing back to review', (changes) => {
    expect(edit(listing('approved'), changes).value.status).toBe('pending');
  });

  test.each([
    { quantity: 0 },
    { lowStockThreshold: 9 },
    { locationId: south },
    { sku: '00417', barcode: '5012345678900', bed: 'B2', reserved: 3 },
    { unitPrice: '45', commonName: ' Hornbeam ', notes: '' },
  ])('%j leaves it approved', (changes) => {
    expect(edit(listing('approved'), changes).value).toMatchObject({
      status: 'approved',
      version: 5,
    });
  });

  test.each(['draft', 'pending', 'rejected', 'withdrawn'])(
    'an edit leaves a %s listing so',
    (status) => {
      expect(edit(listing(status), { unitPrice: '50' }).value.status).toBe(status);
    },
  );
});

describe('validation', () => {
  test('a draft needs only a common name', () => {
    expect(edit(blank(), { commonName: 'Yew' }).ok).toBe(true);
    expect(edit(blank(), { quantity: 3 }).refusal.problems).toEqual({ commonName: 'required' });
  });

  test('submitting names everything that is missing', () => {
    expect(edit(blank(), { commonName: 'Yew', action: 'submit' }).refusal.problems).toEqual({
      photos: 'photo_required',
      heightCm: 'required',
      unitPrice: 'price_too_low',
      quantity: 'required',
      locationId: 'required',
    });
  });

  test.each(['pending', 'approved'])('a %s listing cannot be made incomplete', (status) => {
    expect(edit(listing(status), { photos: [], unitPrice: '0' }).refusal.problems).toEqual({
      photos: 'photo_required',
      unitPrice: 'price_too_low',
    });
  });

  test('a listing withdrawn from a deleted site can be edited, but needs a live site to relist', () => {
    const stranded = listing('withdrawn', { locationId: gone });
    expect(edit(stranded, { quantity: 4 }).ok).toBe(true);
    expect(edit(stranded, { action: 'relist' }).refusal.problems).toEqual({
      locationId: 'unknown_site',
    });
    expect(edit(stranded, { action: 'relist', locationId: south }).ok).toBe(true);
  });

  test.each([
    ['commonName', 'A', 'too_short'],
    ['commonName', 'x'.repeat(81), 'too_long'],
    ['notes', 'a\0b', 'bad_characters'],
    ['notes', 'half \ud83c', 'bad_characters'],
    ['quantity', 100_001, 'out_of_range'],
    ['quantity', 2.5, 'not_whole_number'],
    ['heightCm', 0, 'out_of_range'],
    ['photos', [...'abcdefghi'].map(photo), 'too_many_photos'],
    ['status', 'approved', 'not_writable'],
  ])('a bad %s is named with its cause', (field, value, problem) => {
    const { error } = listingEditSchema.safeParse({ [field]: value });
    expect(problemsOf(error)).toEqual({ [field]: problem });
  });
});

describe('review', () => {
  const decide = (before, review) => reviewListing(before, review, { now, epoch: 'first' });

  test('a rejection needs a reason', () => {
    const { error } = reviewDecisionSchema.safeParse({
      decision: 'reject',
      reason: ' ',
      version: 1,
    });
    expect(problemsOf(error)).toEqual({ reason: 'required' });
  });

  test('resubmitting clears the reason, and the history keeps it', () => {
    const rejected = decide(listing('pending'), {
      decision: 'reject',
      reason: 'Blurred',
      version: 4,
    });
    expect(edit(rejected, { quantity: 1 }).value.rejectionReason).toBe('Blurred');
    const again = edit(rejected, { action: 'submit' }).value;
    expect(again.rejectionReason).toBeNull();
    expect(again.statusHistory.at(-2)).toEqual({ status: 'rejected', at: now, reason: 'Blurred' });
  });

  test('an approval outlasts a sale, but not a new price or a restore', () => {
    const approval = { decision: 'approve', version: 4 };
    const after = (changes) => edit(listing('pending'), changes).value;
    expect(decide(after({ quantity: 1 }), approval).status).toBe('approved');
    expect(decide(after({ unitPrice: '99' }), approval)).toBeNull();
    expect(decide(listing('pending'), { ...approval, epoch: 'earlier' })).toBeNull();
  });
});

test('stock is low from the threshold down to 0, and not when unknown', () => {
  const low = [6, 5, 1, 0, null].map((quantity) => isLowStock({ quantity, lowStockThreshold: 5 }));
  expect(low).toEqual([false, true, true, true, false]);
});

test('a label names its listing, and no other code does', () => {
  const codes = [labelCode(north), north, labelCode('../admin')];
  expect(codes.map(listingIdOfLabel)).toEqual([north, null, null]);
});
