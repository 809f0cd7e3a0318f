import { lt } from 'drizzle-orm';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { digestOf } from './secrets';
import { attempts } from './tables';

/** No limit is on an e-mail address alone: a stranger could use it up and lock its owner out. */
const LIMITS = {
  wrongPassword: { minutes: 15, forOneEmail: 10, forAll: 300 },
  wrongCode: { minutes: 60, forOneEmail: 5, forAll: 300 },
  codeRequest: { minutes: 60, forOneEmail: 5, forAll: 300 },
};

export interface Attempter {
  email: string;
  /** From `addressReader`. */
  address: string;
}

function tooManyAttempts({ msBeforeNext }: RateLimiterRes) {
  const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
  return new HttpError('too_many_attempts', `Too many attempts. Try again in ${minutes} min.`);
}

function counter(db: Database, key: string, points: number, minutes: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'attempts',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points,
    duration: minutes * 60,
  });
  return {
    async check() {
      const count = await limiter.get(key);
      if (count && count.consumedPoints >= points) throw tooManyAttempts(count);
    },
    async add() {
      const count = await limiter.penalty(key);
      if (count.consumedPoints > points) throw tooManyAttempts(count);
    },
    clear: () => limiter.delete(key),
  };
}

/** Counts in PostgreSQL, so that all processes share one allowance. Past it, calls throw a 429. */
export function attemptsAt(db: Database, kind: keyof typeof LIMITS, { email, address }: Attempter) {
  const { minutes, forOneEmail, forAll } = LIMITS[kind];
  const atEmail = counter(db, digestOf(`${kind} ${address} ${email}`), forOneEmail, minutes);
  const atAll = counter(db, digestOf(`${kind} ${address}`), forAll, minutes);
  const check = () => atEmail.check().then(atAll.check);
  const add = () => atEmail.add().then(atAll.add);
  return {
    add,
    clear: atEmail.clear,
    /** Runs a guess, and counts it only if it gives nothing. */
    async guess<Found>(attempt: () => Promise<Found | undefined>) {
      await check();
      const found = await attempt();
      // Guesses sent together all pass the first check. Past the limit, a right one must not show.
      await (found ? check() : add());
      return found;
    },
  };
}

export async function forgetOldAttempts(db: Database): Promise<void> {
  await db.delete(attempts).where(lt(attempts.expire, Date.now()));
}
