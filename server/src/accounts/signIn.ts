import type { Credentials, LoginReply, Role } from '@stockbed/domain';
import { eq } from 'drizzle-orm';
import type { Interval } from '../database/clock';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import { findActiveAccount, readNurseryOf, toAccount, type AccountRow } from './accounts';
import { attemptsAt, type Attempter } from './attempts';
import { isPasswordOf } from './secrets';
import { startSession } from './sessions';
import { accounts } from './tables';

type Attempt = Credentials & Attempter;

const wrongPassword = () => new HttpError('wrong_password', 'The email or password is wrong.');

const checkPassword = (db: Database, attempt: Attempt, account?: AccountRow) =>
  attemptsAt(db, 'wrongPassword', attempt).guess(async () =>
    account && (await isPasswordOf(account.passwordHash, attempt.password)) ? account : undefined,
  );

/** Looks again under a lock, so that no session slips past a reset that came during the check. */
const admit = (db: Database, checked: AccountRow, accessLifetime?: Interval) =>
  db.transaction(async (tx) => {
    const [current] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.id, checked.id))
      .for('share');
    if (current?.passwordHash !== checked.passwordHash || current.disabledAt) throw wrongPassword();
    return { ...(await startSession(tx, current.id, accessLifetime)), account: toAccount(current) };
  });

export async function signInSupplier(db: Database, attempt: Attempt): Promise<LoginReply> {
  const found = await findActiveAccount(db, { email: attempt.email });
  const candidate = found?.role === 'supplier' ? found : undefined;
  const account = await checkPassword(db, attempt, candidate);
  if (!candidate) throw new HttpError('no_supplier_access', 'This account has no supplier access.');
  if (!account) throw wrongPassword();
  return { ...(await admit(db, account)), ...(await readNurseryOf(db, account.id)) };
}

interface StaffOptions {
  roles?: Role[];
  /** For a browser, which keeps the access token in a cookie and never refreshes it. */
  accessLifetime?: Interval;
}

export async function signInStaff(
  db: Database,
  attempt: Attempt,
  { roles = ['admin', 'buyer'], accessLifetime }: StaffOptions = {},
) {
  const found = await findActiveAccount(db, { email: attempt.email });
  const account = await checkPassword(db, attempt, found);
  if (!account) throw wrongPassword();
  if (!roles.includes(account.role)) {
    throw new HttpError('forbidden', `This needs an account with the ${roles.join(' or ')} role.`);
  }
  return admit(db, account, accessLifetime);
}
