import { BLANK_LISTING, type Listing, type ListingFields } from '@stockbed/domain';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../../context';
import type { ListingParams } from '../../navigation/listingRoutes';
import type { ScratchKey, Services } from '../../services';
import { useSelectedSiteId } from '../../stores/inventoryFilter';
import { usePreferences } from '../../stores/preferences';
import { toValues, type FormOrigin, type ListingValues } from '../../utils/listings/formValues';

type Purpose = ListingParams['ListingEditor'];

/** All of a listing form that must outlive the app. */
export interface FormWork extends FormOrigin {
  /** The listing as it was first seen. A save builds on it, whatever a sync has brought since. */
  seen: Listing | null;
  /** The editor's parameters that open this form again. */
  purpose: Purpose;
  replacesReviewOf?: string;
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
    return { seen, start, replacesReviewOf: id };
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

/**
 * What a form starts from, read once: the work that a killed app left, or else the listing. Null
 * when there is no such listing.
 */
export function useFormOpening(key: ScratchKey, purpose: Purpose) {
  const services = useServices();
  const siteId = useSelectedSiteId();
  const units = usePreferences((preferences) => preferences.units);

  return useQuery({
    queryKey: ['listingForm', key, useId()],
    staleTime: Infinity,
    async queryFn(): Promise<FormOpening | null> {
      const left = await services.scratch.get<FormWork>(key);
      if (left) return { ...left, key, restored: true };
      const subject = await subjectOf(services, purpose, siteId);
      if (!subject) return null;
      const values = toValues(subject.start, units);
      return { ...subject, purpose, units, values, key, restored: false };
    },
  });
}
