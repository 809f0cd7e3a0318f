import { randomUUID } from 'node:crypto';
import {
  emailSchema,
  FIELD_LIMITS,
  LANGUAGES,
  newPasswordSchema,
  requiredText,
  ROLES,
} from '@stockbed/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { NOW } from '../database/clock';
import type { Database, Queryable, Transaction } from '../database/connect';
import { check, HttpError } from '../http/errors';
import { queueJob } from '../jobs/queue';
import { organizations, suppliers } from '../suppliers/tables';
import { findAccount, toAccount, type AccountRow } from './accounts';
import { voidCodesOf } from './passwordCodes';
import { hashPassword } from './secrets';
import { endSessionsOf } from './sessions';
import { accounts } from './tables';

const businessName = z
  .string()
  .trim()
  .regex(/^\P{Cc}{1,120}$/u, 'Give one line of 1 to 120 characters.');

const newAccountSchema = z
  .object({
    email: emailSchema,
    name: requiredText(FIELD_LIMITS.name.max),
    role: z.enum(ROLES),
    language: z.enum(LANGUAGES).optional(),
    /** Without one, the account is mailed an invitation. */
    password: newPasswordSchema.optional(),
    nursery: businessName.optional(),
    organization: businessName.optional(),
    currency: z
      .string()
      .toUpperCase()
      .refine(
        (code) => Intl.supportedValuesOf('currency').includes(code),
        'Give an ISO currency code, such as USD.',
      )
      .optional(),
    /** A colleague's e-mail address. */
    join: emailSchema.optional(),
  })
  .superRefine(({ role, nursery, organization, currency, join }, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const describesNursery = nursery ?? organization ?? currency;
    if (role !== 'supplier') {
      if (describesNursery ?? join) refuse('role', 'Only a supplier belongs to a nursery.');
    } else if (join) {
      if (describesNursery) refuse('join', 'Either join a colleague or describe a new nursery.');
    } else if (!nursery) refuse('nursery', 'Name a new nursery, or a colleague to join.');
    else if (!currency) refuse('currency', 'A new nursery needs a currency, such as USD.');
  });

export type NewAccount = z.infer<typeof newAccountSchema>;

async function requireAccount(db: Queryable, address: string) {
  const email = emailSchema.safeParse(address).data;
  const account = email && (await findAccount(db, { email }));
  if (!account) throw new HttpError('not_found', `There is no account for ${address}.`);
  return account;
}

async function organizationNamed(tx: Transaction, name: string) {
  const [known] = await tx.select().from(organizations).where(eq(organizations.name, name));
  if (known) return known.id;
  const id = randomUUID();
  await tx.insert(organizations).values({ id, name });
  return id;
}

async function supplierFor(
  tx: Transaction,
  { email, nursery, organization, currency, join }: NewAccount,
) {
  if (join) {
    const { supplierId } = await requireAccount(tx, join);
    if (!supplierId) throw new HttpError('invalid', `${join} does not belong to a nursery.`);
    return supplierId;
  }
  if (!nursery || !currency) return null;
  const id = randomUUID();
  const orgId = await organizationNamed(tx, organization ?? nursery);
  await tx.insert(suppliers).values({ id, orgId, name: nursery, email, currency });
  return id;
}

async function invite(tx: Transaction, accountId: string) {
  await voidCodesOf(tx, accountId);
  await queueJob(tx, 'mailCode', { accountId, purpose: 'invitation' });
}

/** Makes the account with its nursery and invitation, or else nothing. */
export async function createAccount(db: Database, input: NewAccount) {
  const wanted = check(newAccountSchema, input);
  const { email, name, role, language, password } = wanted;
  const passwordHash = password && (await hashPassword(password));

  return db.transaction(async (tx) => {
    const supplierId = await supplierFor(tx, wanted);
    const [account] = await tx
      .insert(accounts)
      .values({ email, name, role, language, supplierId, passwordHash })
      .onConflictDoNothing()
      .returning();
    if (!account) throw new HttpError('conflict', `There is already an account for ${email}.`);
    if (!password) await invite(tx, account.id);
    return { ...toAccount(account), supplierId };
  });
}

/** Mails a new code, and voids the earlier ones. */
export const inviteAccount = (db: Database, email: string) =>
  db.transaction(async (tx) => {
    const { id, disabledAt } = await requireAccount(tx, email);
    if (disabledAt) throw new HttpError('conflict', `${email} is disabled. Enable it first.`);
    await invite(tx, id);
  });

export const disableAccount = (db: Database, email: string) =>
  db.transaction(async (tx) => {
    const { id } = await requireAccount(tx, email);
    await tx.update(accounts).set({ disabledAt: NOW }).where(eq(accounts.id, id));
    await voidCodesOf(tx, id);
    await endSessionsOf(tx, id);
  });

export async function enableAccount(db: Database, email: string): Promise<void> {
  const { id } = await requireAccount(db, email);
  await db.update(accounts).set({ disabledAt: null }).where(eq(accounts.id, id));
}

function statusOf({ disabledAt, passwordHash }: AccountRow) {
  if (disabledAt) return 'disabled';
  return passwordHash ? 'active' : 'invited';
}

export async function listAccounts(db: Database) {
  const rows = await db
    .select({ account: accounts, nursery: suppliers.name })
    .from(accounts)
    .leftJoin(suppliers, eq(suppliers.id, accounts.supplierId))
    .orderBy(accounts.email);
  return rows.map(({ account, nursery }) => ({
    ...toAccount(account),
    nursery,
    status: statusOf(account),
  }));
}
