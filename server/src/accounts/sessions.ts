import { randomUUID } from 'node:crypto';
import type { Tokens } from '@stockbed/domain';
import { and, eq, gt, inArray, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';
import { fromNow, NOW, type Interval } from '../database/clock';
import type { Database, Queryable } from '../database/connect';
import { isAnyOf } from '../database/sets';
import type { Caller } from '../http/access';
import { digestOf, newToken } from './secrets';
import { accounts, sessions, sessionTokens } from './tables';

/** Carries the id of each session that ends, so that every process closes its streams. */
export const ENDED_SESSIONS_CHANNEL = 'ended_sessions';

const ACCESS_LIFETIME = '1 hour';
/** Counted from the last refresh. */
const SESSION_LIFETIME = '90 days';

async function issueTokens(
  db: Queryable,
  place: { sessionId: string; generation: number },
  accessLifetime: Interval = ACCESS_LIFETIME,
): Promise<Tokens> {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  await db.insert(sessionTokens).values({
    ...place,
    accessHash: digestOf(tokens.accessToken),
    accessExpiresAt: fromNow(accessLifetime),
    refreshHash: digestOf(tokens.refreshToken),
  });
  return tokens;
}

export async function startSession(db: Queryable, accountId: string, accessLifetime?: Interval) {
  const id = randomUUID();
  await db.insert(sessions).values({ id, accountId, expiresAt: fromNow(SESSION_LIFETIME) });
  return issueTokens(db, { sessionId: id, generation: 0 }, accessLifetime);
}

export async function findCaller(db: Queryable, accessToken: string): Promise<Caller | undefined> {
  const { id, name, email, role, language, emailDigest, supplierId } = accounts;
  const [caller] = await db
    .select({
      account: { id, name, email, role, language, emailDigest },
      supplierId,
      sessionId: sessions.id,
    })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(
      and(
        eq(sessionTokens.accessHash, digestOf(accessToken)),
        gt(sessionTokens.accessExpiresAt, NOW),
        isNull(accounts.disabledAt),
      ),
    );
  return caller;
}

const pairWith = (refreshToken: string) => eq(sessionTokens.refreshHash, digestOf(refreshToken));

const sessionWith = (db: Queryable, refreshToken: string) =>
  inArray(
    sessions.id,
    db.select({ id: sessionTokens.sessionId }).from(sessionTokens).where(pairWith(refreshToken)),
  );

/**
 * A token may be refreshed many times, since any reply can be lost and any request can come late.
 * The first of its successors to be used retires it and all the others.
 */
export const refreshSession = (db: Database, refreshToken: string) =>
  db.transaction(async (tx): Promise<Tokens | undefined> => {
    // The session's row lock makes its refreshes take turns, so the pair is read after taking it.
    const [session] = await tx
      .update(sessions)
      .set({ expiresAt: fromNow(SESSION_LIFETIME) })
      .where(and(sessionWith(tx, refreshToken), gt(sessions.expiresAt, NOW)))
      .returning();
    const [used] = await tx.select().from(sessionTokens).where(pairWith(refreshToken));
    if (!session || !used) return undefined;

    await tx
      .delete(sessionTokens)
      .where(
        and(
          eq(sessionTokens.sessionId, session.id),
          lte(sessionTokens.generation, used.generation),
          ne(sessionTokens.refreshHash, used.refreshHash),
        ),
      );
    return issueTokens(tx, { sessionId: session.id, generation: used.generation + 1 });
  });

/** Their tokens, devices and event streams end with them. */
async function endSessions(db: Queryable, which: SQL): Promise<void> {
  await db
    .delete(sessions)
    .where(which)
    .returning({ sent: sql`pg_notify(${ENDED_SESSIONS_CHANNEL}, ${sessions.id}::text)` });
}

export const endSession = (db: Queryable, sessionId: string) =>
  endSessions(db, eq(sessions.id, sessionId));

export const signOut = (db: Queryable, refreshToken: string) =>
  endSessions(db, sessionWith(db, refreshToken));

export const endSessionsOf = (db: Queryable, accountId: string) =>
  endSessions(db, eq(sessions.accountId, accountId));

export const endExpiredSessions = (db: Queryable) => endSessions(db, lte(sessions.expiresAt, NOW));

export async function liveSessionsAmong(db: Queryable, sessionIds: string[]) {
  const live = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(isAnyOf(sessions.id, sessionIds), gt(sessions.expiresAt, NOW)));
  return new Set(live.map(({ id }) => id));
}
