import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { Role } from '@stockbed/domain';
import { startSession } from '../../server/src/accounts/sessions';
import { accounts, organizations, suppliers } from '../../server/src/accounts/tables';
import type { Database } from '../../server/src/database/connect';
import { createClient, type Fetch } from './client';

/** Hashing is slow by design, so the accounts of one test file share a random password. */
const password = randomUUID();
let passwordHash: Promise<string> | undefined;

/** Makes random accounts on the real server's database. Each comes signed in, as an API client. */
export function accountMakers(db: Database, server: { url: string; fetch?: Fetch }) {
  async function addAccount(role: Role, name: string, supplierId?: string) {
    const email = `${role}-${randomUUID()}@example.test`;
    passwordHash ??= hash(password);
    const [account] = await db
      .insert(accounts)
      .values({ email, name, role, supplierId, passwordHash: await passwordHash })
      .returning();
    const tokens = await startSession(db, account.id);
    const client = createClient(server, tokens.accessToken);
    return { accountId: account.id, name, email, password, ...tokens, ...client };
  }

  const addColleague = async ({ supplierId }: { supplierId: string }, name = 'Ben Ortiz') => ({
    supplierId,
    ...(await addAccount('supplier', name, supplierId)),
  });

  return {
    async addSupplier({
      nursery = 'Alder Creek Nursery',
      currency = 'USD',
      orgId = randomUUID(),
    } = {}) {
      await db.insert(organizations).values({ id: orgId, name: nursery }).onConflictDoNothing();
      const [supplier] = await db
        .insert(suppliers)
        .values({ orgId, name: nursery, email: `office-${randomUUID()}@example.test`, currency })
        .returning();
      return addColleague({ supplierId: supplier.id }, 'Ana Reyes');
    },
    addColleague,
    addAdmin: () => addAccount('admin', 'Iris Novak'),
    addBuyer: () => addAccount('buyer', 'Tom Hale'),
  };
}
