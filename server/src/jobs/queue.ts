import { sql } from 'drizzle-orm';
import { ago } from '../database/clock';
import type { Queryable } from '../database/connect';
import type { CodePurpose } from '../mail/messages';

/** A payload is stored as it is, so it holds ids and never a secret. */
export interface JobPayloads {
  mailCode: { accountId: string; purpose: CodePurpose };
  mailDigest: { accountId: string; notificationIds: string[] };
}

const MAIL_JOBS: (keyof JobPayloads)[] = ['mailCode', 'mailDigest'];

/** The waits between attempts grow, and this many span about a day. */
const MAX_ATTEMPTS = 14;

/** Inside a transaction, the job exists only if that commits. Any server process may run it. */
export async function queueJob<Name extends keyof JobPayloads>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  const json = JSON.stringify(payload);
  await db.execute(
    sql`select 1 from graphile_worker.add_job(${name}, ${json}, max_attempts => ${MAX_ATTEMPTS})`,
  );
}

/**
 * No mail takes five minutes to send or fail, so a runner that holds one so long was killed.
 * The library would wait four hours, while somebody waits for a password code.
 */
export async function releaseAbandonedMail(db: Queryable): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where task_identifier in ${MAIL_JOBS} and locked_at < ${ago('5 minutes')}`);
}
