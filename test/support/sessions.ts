import type { Database } from '../../server/src/database/connect';

/** As after an hour: the account's phones must refresh. */
export const expireAccessTokens = (db: Database, accountId: string) =>
  db.$client.query(
    `update session_tokens set access_expires_at = now() - interval '1 second'
     where session_id in (select id from sessions where account_id = $1)`,
    [accountId],
  );

/** As after months without use: the account's phones must sign in again. */
export async function expireSessions(db: Database, accountId: string) {
  await db.$client.query(
    `update sessions set expires_at = now() - interval '1 second' where account_id = $1`,
    [accountId],
  );
  await expireAccessTokens(db, accountId);
}
