import { z } from 'zod';
import { changedFields, differIn } from '../changes';
import { allow, refuse, refuseFields, type Ruling } from '../errors';
import { toCents } from '../money';
import { hasProblems, type Problems } from '../problems';
import {
  BLANK_LISTING,
  LISTING_FIELDS,
  listingFieldsSchema,
  REVIEWED_FIELDS,
  type Listing,
  type ListingFields,
} from './listing';
import { canAct, canDelete, isOffered, LISTING_ACTIONS, statusAfter, withStatus } from './status';

export const STOCK_REASONS = ['sold', 'loss', 'newStock', 'recount', 'import', 'undo'] as const;
export type StockReason = (typeof STOCK_REASONS)[number];

/** The fields that a supplier changed, and what they asked for with them. */
export const listingEditSchema = z
  .strictObject({
    ...listingFieldsSchema.shape,
    action: z.enum(LISTING_ACTIONS),
    /** `quantity` is always the result. This tells a sale of five from a count of fifteen. */
    quantityMode: z.enum(['set', 'adjust']),
    stockReason: z.enum(STOCK_REASONS),
  })
  .partial();
export type ListingEdit = z.infer<typeof listingEditSchema>;

export interface ListingContext {
  now: string;
  hasSite(id: string): boolean;
}

/** A listing before its first op: version 0, with nothing filled in. */
export function unsavedListing(
  id: string,
  supplier: { id: string; currency: string },
  now: string,
): Listing {
  return {
    // Before the spread, since V8 adds fields to a plain copy eight times slower.
    id,
    ...BLANK_LISTING,
    supplierId: supplier.id,
    currency: supplier.currency,
    status: 'draft',
    rejectionReason: null,
    reviewedAt: null,
    statusHistory: [{ status: 'draft', at: now }],
    version: 0,
    contentVersion: 0,
    createdAt: now,
    updatedAt: now,
  };
}

/** What a listing still lacks before it can go to review. */
export function submissionProblems(fields: ListingFields): Problems {
  const problems: Problems = {};
  if (fields.photos.length === 0) problems.photos = 'photo_required';
  if (fields.heightCm === null) problems.heightCm = 'required';
  if (fields.unitPrice === null || toCents(fields.unitPrice) === 0) {
    problems.unitPrice = 'price_too_low';
  }
  if (fields.quantity === null) problems.quantity = 'required';
  if (fields.locationId === null) problems.locationId = 'required';
  return problems;
}

/** What an edit makes of a listing, without asking whether the result is allowed. */
export function previewEdit(before: Listing, edit: ListingEdit, now: string): Listing {
  const version = before.version + 1;
  const after = {
    ...before,
    ...changedFields<ListingFields, keyof ListingFields>(before, edit, LISTING_FIELDS),
    version,
    updatedAt: now,
  };
  const contentChanged = differIn(before, after, REVIEWED_FIELDS);
  if (contentChanged || edit.action) after.contentVersion = version;

  if (edit.action && canAct(before.status, edit.action)) {
    return withStatus(after, statusAfter(edit.action), now);
  }
  return contentChanged && before.status === 'approved' ? withStatus(after, 'pending', now) : after;
}

/** Whether saving this edit takes an approved listing off the marketplace until its next review. */
export const needsNewApproval = (before: Listing, edit: ListingEdit) =>
  before.status === 'approved' && previewEdit(before, edit, before.updatedAt).status === 'pending';

/** Applies an edit that has passed `listingEditSchema`, or says why the rules refuse it. */
export function editListing(
  before: Listing,
  edit: ListingEdit,
  context: ListingContext,
): Ruling<Listing> {
  if (edit.action && !canAct(before.status, edit.action)) {
    return refuse({ code: 'wrong_status', status: before.status });
  }
  const after = previewEdit(before, edit, context.now);
  const problems = isOffered(after.status) ? submissionProblems(after) : {};
  if (after.commonName === '') problems.commonName = 'required';

  const maySitOnDeletedSite =
    after.status === 'withdrawn' && after.locationId === before.locationId;
  if (after.locationId !== null && !maySitOnDeletedSite && !context.hasSite(after.locationId)) {
    problems.locationId = 'unknown_site';
  }
  return hasProblems(problems) ? refuseFields(problems) : allow(after);
}

export const deleteListing = ({ status }: Listing): Ruling<null> =>
  canDelete(status) ? allow(null) : refuse({ code: 'wrong_status', status });
