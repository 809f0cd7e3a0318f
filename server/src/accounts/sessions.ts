import { createHash, randomBytes } from 'node:crypto';
import type { Tokens } from '@stockbed/domain';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import type { Caller } from '../http/access';
import { accounts, sessions } from './tables';

const newToken = () => randomBytes(32).toString('base64url');
const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function startSession(db: Queryable, accountId: string): Promise<Tokens> {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  await db.insert(sessions).values({
    accountId,
    accessHash: hashOf(tokens.accessToken),
    accessExpiresAt: sql`now() + interval '1 hour'`,
    refreshHash: hashOf(tokens.refreshToken),
    refreshExpiresAt: sql`now() + interval '90 days'`,
  });
  return tokens;
}

export async function findCaller(db: Queryable, accessToken: string): Promise<Caller | undefined> {
  const { id, name, email, role, language, emailDigest, supplierId } = accounts;
  const [caller] = await db
    .select({
      account: { id, name, email, role, language, emailDigest },
      supplierId,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(
      and(
        eq(sessions.accessHash, hashOf(accessToken)),
        gt(sessions.accessExpiresAt, sql`now()`),
        isNull(accounts.disabledAt),
      ),
    );
  return caller;
}
