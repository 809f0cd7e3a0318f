import { choosePrimary, withPrimary, type Site } from '@stockbed/domain';
import { and, desc, inArray, not } from 'drizzle-orm';
import { compareText } from '../compareText';
import type { Db } from '../database/database';
import { deletedSites, outbox, records } from '../database/schema';
import { readState } from '../database/state';
import { isSiteRow } from '../outbox/entries';
import type { LocalSite } from '../outbox/types';
import { isListing } from '../outbox/view';

async function siteRows(db: Db) {
  const { record, edited, syncState } = records;
  const rows = await db.select({ record, edited, syncState }).from(records).where(isSiteRow);
  return rows.flatMap((row) => {
    const site = row.edited ?? row.record;
    return site && !isListing(site) ? { site, syncState: row.syncState } : [];
  });
}

/** The user's latest unsent choice of primary site, or else the server's. */
async function chosenPrimary(db: Db): Promise<string | null> {
  const ofSites = db.select({ id: records.id }).from(records).where(isSiteRow);
  const queued = await db
    .select({ op: outbox.op })
    .from(outbox)
    .where(and(inArray(outbox.entityId, ofSites), not(outbox.held)))
    .orderBy(desc(outbox.sequence));
  const choice = queued.find(({ op }) => op.edit.isPrimary);
  return choice?.op.entityId ?? (await readState(db)).supplier?.primaryLocationId ?? null;
}

const compareSites = (a: Site, b: Site) => compareText(a.name, b.name) || compareText(a.id, b.id);

export async function listSites(db: Db): Promise<LocalSite[]> {
  const rows = await siteRows(db);
  const sites = rows.flatMap(({ site, syncState }) => (syncState ? { ...site, syncState } : []));
  const primaryId = choosePrimary(sites, await chosenPrimary(db));
  return sites.map((site) => withPrimary(site, primaryId)).sort(compareSites);
}

/** Names by id, deleted sites included: withdrawn listings and stock history still show those. */
export async function siteNames(db: Db): Promise<Record<string, string>> {
  const known = (await siteRows(db)).map(({ site }) => site);
  const deleted = await db.select().from(deletedSites);
  return Object.fromEntries([...known, ...deleted].map(({ id, name }) => [id, name]));
}
