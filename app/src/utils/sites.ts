import { siteFieldsSchema, type Position, type Site } from '@stockbed/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { ACTIVE_STATUSES, type ListingFilter } from '../services';
import { parseDecimal } from './numbers';

/** The listings that keep a site from being deleted. */
export const activeAt = (site: Site): ListingFilter => ({
  siteId: site.id,
  statuses: ACTIVE_STATUSES,
});

/** The address on one line, or the coordinates of a field that has none. */
export function describePlace({ addressLine1, city, region, lat, lng }: Site): string {
  return (
    [addressLine1, city, region].filter(Boolean).join(', ') ||
    `${lat.toFixed(4)}, ${lng.toFixed(4)}`
  );
}

/** A site as its form holds it, in the order of the screen. */
export const toSiteForm = (site: Partial<Site>) => ({
  name: site.name ?? '',
  isPrimary: site.isPrimary ?? false,
  lat: String(site.lat ?? ''),
  lng: String(site.lng ?? ''),
  addressLine1: site.addressLine1 ?? '',
  addressLine2: site.addressLine2 ?? '',
  city: site.city ?? '',
  region: site.region ?? '',
  postcode: site.postcode ?? '',
  country: site.country ?? '',
});
export type SiteFormValues = ReturnType<typeof toSiteForm>;

const formSchema = siteFieldsSchema.extend({ isPrimary: z.boolean() });

export type SiteForm = UseFormReturn<SiteFormValues, unknown, z.infer<typeof formSchema>>;

export const parseSiteForm = (values: SiteFormValues) =>
  formSchema.safeParse({ ...values, lat: parseDecimal(values.lat), lng: parseDecimal(values.lng) });

/** Where the pin stands, or null while the coordinates are blank or half typed. */
export const parsePosition = (lat: string, lng: string) =>
  formSchema
    .pick({ lat: true, lng: true })
    .safeParse({ lat: parseDecimal(lat), lng: parseDecimal(lng) }).data ?? null;

/** Six decimals are a tenth of a metre. */
export function movePin(form: SiteForm, { lat, lng }: Position) {
  form.setValue('lat', lat.toFixed(6));
  form.setValue('lng', lng.toFixed(6));
  form.clearErrors(['lat', 'lng']);
}
