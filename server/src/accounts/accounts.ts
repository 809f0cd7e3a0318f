import type { Account, AccountPreferences } from '@stockbed/domain';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/connect';
import { notFound } from '../http/errors';
import { toSupplier } from '../suppliers/supplierState';
import { organizations, suppliers } from '../suppliers/tables';
import { accounts } from './tables';

export type AccountRow = typeof accounts.$inferSelect;

export function toAccount({ id, name, email, role, language, emailDigest }: AccountRow): Account {
  return { id, name, email, role, language, emailDigest };
}

export async function findAccount(db: Queryable, by: { id: string } | { email: string }) {
  const match = 'id' in by ? eq(accounts.id, by.id) : eq(accounts.email, by.email);
  const [account] = await db.select().from(accounts).where(match);
  return account;
}

export async function findActiveAccount(...search: Parameters<typeof findAccount>) {
  const account = await findAccount(...search);
  return account?.disabledAt ? undefined : account;
}

export async function readNurseryOf(db: Queryable, accountId: string) {
  const [row] = await db
    .select({ supplier: suppliers, organization: organizations })
    .from(accounts)
    .innerJoin(suppliers, eq(suppliers.id, accounts.supplierId))
    .innerJoin(organizations, eq(organizations.id, suppliers.orgId))
    .where(eq(accounts.id, accountId));
  if (!row) throw notFound();
  return { supplier: toSupplier(row.supplier), organization: row.organization };
}

export async function savePreferences(
  db: Queryable,
  account: Account,
  changes: Partial<AccountPreferences>,
): Promise<Account> {
  if (Object.keys(changes).length > 0) {
    await db.update(accounts).set(changes).where(eq(accounts.id, account.id));
  }
  return { ...account, ...changes };
}
