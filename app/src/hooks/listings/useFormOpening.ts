import { BLANK_LISTING, type Listing, type ListingFields } from '@stockbed/domain';
import type { RootParams } from '../../navigation/types';
import type { ScratchKey, Services } from '../../services';
import type { ShownDraft } from '../../services/outbox/writer';
import { usePreferences } from '../../stores/preferences';
import { toValues, type FormOrigin, type ListingValues } from '../../utils/listings/formValues';
import { useOpeningWork } from '../forms/useUnsavedWork';
import { useSelectedSiteId } from '../useSelectedSiteId';

type Purpose = RootParams['ListingEditor'];

/** All of a listing form that must outlive the app. */
interface FormWork extends FormOrigin {
  /** The listing as it was first seen. A save builds on it, whatever a sync has brought since. */
  seen: Listing | null;
  replacesDraft?: ShownDraft;
  values: ListingValues;
  /** The camera or gallery is open, which is when Android is likeliest to kill the app. */
  picking?: boolean;
}

export type FormOpening = FormWork & { key: ScratchKey; restored: boolean };

/** What belongs to one batch of plants, and so is left out of a duplicate. */
const OWN_STOCK = { quantity: null, reserved: null, sku: null, barcode: null, bed: null };

async function subjectOf(services: Services, purpose: Purpose, siteId: string | null) {
  const { id, duplicateOf, fromReview, chosen } = purpose;
  const review = id && fromReview ? await services.reviews.get(id) : null;
  if (review && 'status' in review.subject) {
    const start: ListingFields = { ...review.subject, ...(chosen ?? review.mine) };
    const seen = review.intent === 'recreate' ? null : review.subject;
    return { seen, start, replacesDraft: { entityId: review.entityId, opIds: review.opIds } };
  }
  if (id) {
    const seen = await services.listings.get(id);
    return seen && { seen, start: seen };
  }
  if (duplicateOf) {
    const original = await services.listings.get(duplicateOf);
    return original && { seen: null, start: { ...original, ...OWN_STOCK } };
  }
  const primary = (await services.sites.list()).find((site) => site.isPrimary);
  return { seen: null, start: { ...BLANK_LISTING, locationId: siteId ?? primary?.id ?? null } };
}

/** What a listing form opens on. Null when there is no such listing. */
export function useFormOpening(key: ScratchKey, purpose: Purpose) {
  const siteId = useSelectedSiteId();
  const units = usePreferences((preferences) => preferences.units);
  return useOpeningWork<FormWork>(key, async (services) => {
    const subject = await subjectOf(services, purpose, siteId);
    return subject && { ...subject, units, values: toValues(subject.start, units) };
  });
}
