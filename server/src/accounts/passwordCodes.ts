import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { PasswordReset } from '@stockbed/domain';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { ServerParts } from '../context';
import { fromNow, NOW } from '../database/clock';
import type { Database, Queryable } from '../database/connect';
import { HttpError } from '../http/errors';
import { queueJob, type JobPayloads } from '../jobs/queue';
import { writeCodeMail } from '../mail/messages';
import { findActiveAccount } from './accounts';
import { attemptsAt, type Attempter } from './attempts';
import { digestOf, hashPassword } from './secrets';
import { endSessionsOf } from './sessions';
import { accounts, passwordCodes } from './tables';

/** Without the characters that are read as one another: 0 and O, and 1, I and L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const LIFETIME_MINUTES = { invitation: 7 * 24 * 60, reset: 60 };
/** A new code leaves the earlier ones valid, or a stranger could void each by asking for another. */
const MAX_LIVE_CODES = 10;

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** A code is short enough to find from a fast hash, so it gets a password's. */
const hashCode = (email: string, code: string) =>
  hash(code.toUpperCase().replace(/[\s-]/g, ''), { salt: Buffer.from(digestOf(email)) });

const liveCodesOf = (accountId: string) =>
  and(eq(passwordCodes.accountId, accountId), gt(passwordCodes.expiresAt, NOW));

const liveCode = (accountId: string, codeHash: string) =>
  and(liveCodesOf(accountId), eq(passwordCodes.codeHash, codeHash));

const wrongCode = () =>
  new HttpError('wrong_code', 'The code is wrong or has expired. Ask for a new one.');

/** Resolves alike whether or not the account exists. */
export async function requestCode(db: Database, attempter: Attempter): Promise<void> {
  await attemptsAt(db, 'codeRequest', attempter).add();
  await attemptsAt(db, 'wrongCode', attempter).clear();
  const account = await findActiveAccount(db, { email: attempter.email });
  if (account) await queueJob(db, 'mailCode', { accountId: account.id, purpose: 'reset' });
}

/** Makes the code only as it is sent, so that it is never stored in a job. */
export async function mailCode(
  { db, mailer, settings: { publicUrl } }: ServerParts,
  { accountId, purpose }: JobPayloads['mailCode'],
): Promise<void> {
  const account = await findActiveAccount(db, { id: accountId });
  const liveCodes = await db.$count(passwordCodes, liveCodesOf(accountId));
  if (!account || liveCodes >= MAX_LIVE_CODES) return;

  const code = newCode();
  const codeHash = await hashCode(account.email, code);
  const minutes = LIFETIME_MINUTES[purpose];
  await db
    .insert(passwordCodes)
    .values({ accountId, codeHash, expiresAt: fromNow(`${minutes} minutes`) });
  try {
    await mailer.send(writeCodeMail(account, { purpose, code, minutes, publicUrl }));
  } catch (error) {
    await db.delete(passwordCodes).where(liveCode(accountId, codeHash));
    throw error;
  }
}

async function findCode(db: Database, { email, code }: PasswordReset) {
  const codeHash = await hashCode(email, code);
  const account = await findActiveAccount(db, { email });
  if (!account) return undefined;
  const [found] = await db.select().from(passwordCodes).where(liveCode(account.id, codeHash));
  return found;
}

export const voidCodesOf = (db: Queryable, accountId: string) =>
  db.delete(passwordCodes).where(eq(passwordCodes.accountId, accountId)).returning();

/** Uses up all of the account's codes and ends its sessions. */
export async function resetPassword(db: Database, reset: PasswordReset & Attempter): Promise<void> {
  const code = await attemptsAt(db, 'wrongCode', reset).guess(() => findCode(db, reset));
  if (!code) throw wrongCode();

  const passwordHash = await hashPassword(reset.password);
  await db.transaction(async (tx) => {
    await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, code.accountId));
    const voided = await voidCodesOf(tx, code.accountId);
    // Of two requests that bring one code at the same moment, only the first still finds it here.
    if (!voided.some(({ codeHash }) => codeHash === code.codeHash)) throw wrongCode();
    await endSessionsOf(tx, code.accountId);
  });
  await attemptsAt(db, 'wrongPassword', reset).clear();
}

export async function forgetExpiredCodes(db: Database): Promise<void> {
  await db.delete(passwordCodes).where(lte(passwordCodes.expiresAt, NOW));
}
