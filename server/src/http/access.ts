import type { Account, Role } from '@stockbed/domain';
import type { Context } from 'hono';
import { HttpError } from './errors';

/** Who may call a route. */
export type Access = Role | 'public';

/** The account behind an access token. */
export interface Caller {
  account: Account;
  supplierId: string | null;
  sessionId: string;
}

export interface SupplierCaller extends Caller {
  supplierId: string;
}

export interface ServerEnv {
  Variables: { findCaller(accessToken: string): Promise<Caller | undefined> };
}

export async function requireRole<Env extends ServerEnv>(c: Context<Env>, role: Role) {
  const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const caller = token ? await c.get('findCaller')(token) : undefined;
  if (!caller) {
    c.header('WWW-Authenticate', 'Bearer');
    throw new HttpError('unauthorized', 'The access token is missing or no longer valid.');
  }
  if (caller.account.role !== role) {
    throw new HttpError('forbidden', `This needs an account with the ${role} role.`);
  }
  return caller;
}
