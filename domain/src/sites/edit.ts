import { z } from 'zod';
import { changedFields } from '../changes';
import { allow, refuse, refuseFields, type Ruling } from '../errors';
import { problemsOf } from '../problems';
import { BLANK_ADDRESS, SITE_FIELDS, siteFieldsSchema, type Site } from './site';

/** The fields that a supplier changed. `isPrimary` is true when they have just chosen that. */
export const siteEditSchema = z
  .strictObject({ ...siteFieldsSchema.shape, isPrimary: z.boolean() })
  .partial();
export type SiteEdit = z.infer<typeof siteEditSchema>;

export function createSite(
  identity: { id: string; supplierId: string },
  edit: SiteEdit,
  now: string,
): Ruling<Site> {
  const fields = siteFieldsSchema.safeParse({ ...BLANK_ADDRESS, ...edit });
  if (!fields.success) return refuseFields(problemsOf(fields.error));
  return allow({
    ...identity,
    ...fields.data,
    isPrimary: false,
    version: 1,
    createdAt: now,
    updatedAt: now,
  });
}

export const editSite = (before: Site, edit: SiteEdit, now: string): Site => ({
  ...before,
  ...changedFields(before, edit, SITE_FIELDS),
  version: before.version + 1,
  updatedAt: now,
});

/** `listings` counts those at the site that are not withdrawn. */
export const deleteSite = (listings: number): Ruling<null> =>
  listings === 0 ? allow(null) : refuse({ code: 'site_in_use', listings });

/** Exactly one site is primary once any exists: the chosen one while it lives, else the oldest. */
export function choosePrimary(sites: Site[], chosenId: string | null): string | null {
  if (sites.some((site) => site.id === chosenId)) return chosenId;
  const age = (site: Site) => site.createdAt + site.id;
  return [...sites].sort((a, b) => (age(a) < age(b) ? -1 : 1))[0]?.id ?? null;
}

export const withPrimary = <Record extends { id: string }>(
  site: Record,
  primaryId: string | null,
) => ({ ...site, isPrimary: site.id === primaryId });
