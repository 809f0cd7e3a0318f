import { sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { records } from '../database/schema';
import { ACTIVE_STATUSES, matching, type ListingFilter } from './listingFilter';
import { countOpenRequests } from './requestReads';
import { listSites } from './siteReads';

/** What each figure counts. Its tile opens Inventory with the same filter, so the two agree. */
export const DASHBOARD_FILTERS = {
  total: { statuses: ACTIVE_STATUSES },
  drafts: { statuses: ['draft'] },
  pending: { statuses: ['pending'] },
  rejected: { statuses: ['rejected'] },
  lowStock: { statuses: ACTIVE_STATUSES, lowStock: true },
  soldOut: { statuses: ACTIVE_STATUSES, soldOut: true },
} satisfies Record<string, ListingFilter>;

const figure = (name: keyof typeof DASHBOARD_FILTERS) =>
  sql<number>`count(*) filter (where ${matching(DASHBOARD_FILTERS[name])})`.as(name);

const NO_LISTINGS = { total: 0, drafts: 0, pending: 0, rejected: 0, lowStock: 0, soldOut: 0 };

export async function countDashboard(db: Db, siteId: string | null) {
  const [listings = NO_LISTINGS] = await db
    .select({
      total: figure('total'),
      drafts: figure('drafts'),
      pending: figure('pending'),
      rejected: figure('rejected'),
      lowStock: figure('lowStock'),
      soldOut: figure('soldOut'),
    })
    .from(records)
    .where(matching({ siteId }));
  const sites = await listSites(db);
  return {
    ...listings,
    openRequests: await countOpenRequests(db, { siteId }),
    requestsBeyondStock: await countOpenRequests(db, { siteId, beyondStock: true }),
    sites: sites.filter((site) => siteId === null || site.id === siteId).length,
  };
}

export type DashboardCounts = Awaited<ReturnType<typeof countDashboard>>;
