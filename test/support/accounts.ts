import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { startSession } from '../../server/src/accounts/sessions';
import { accounts } from '../../server/src/accounts/tables';
import type { Database } from '../../server/src/database/connect';
import { organizations, suppliers } from '../../server/src/suppliers/tables';
import type { Fetch } from './client';
import { peopleOf, type NewNursery, type NewPerson } from './people';
import { expireAccessTokens, expireSessions } from './sessions';

/** Hashing is slow by design, so the accounts of one test file share a random password. */
const password = randomUUID();
let passwordHash: Promise<string> | undefined;

/** Makes random accounts on the real server's database, and ends their tokens' lives early. */
export function accountMakers(db: Database, server: { url: string; fetch?: Fetch }) {
  async function createSupplier({ nursery: name, ...details }: NewNursery) {
    await db.insert(organizations).values({ id: details.orgId, name }).onConflictDoNothing();
    const [supplier] = await db
      .insert(suppliers)
      .values({ ...details, name })
      .returning();
    return supplier.id;
  }

  async function signUp(person: NewPerson, supplierId?: string) {
    passwordHash ??= hash(password);
    const [{ id }] = await db
      .insert(accounts)
      .values({ ...person, supplierId, passwordHash: await passwordHash })
      .returning();
    return { accountId: id, password, ...(await startSession(db, id)) };
  }

  return {
    ...peopleOf({ ...server, createSupplier, signUp }),
    expireAccessTokens: ({ accountId }: { accountId: string }) => expireAccessTokens(db, accountId),
    endSessions: ({ accountId }: { accountId: string }) => expireSessions(db, accountId),
  };
}
