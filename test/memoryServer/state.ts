import { randomUUID } from 'node:crypto';
import { describeIssues, type Account, type Role, type Tokens } from '@stockbed/domain';
import type { Context } from 'hono';
import type { z } from 'zod';
import { HttpError, invalidFields, notFound } from '../../server/src/http/errors';
import type { Nursery } from './nursery';

export interface Login {
  account: Account;
  password: string;
  supplierId?: string;
}

interface Session extends Tokens {
  login: Login;
  /** Shared by every pair of tokens that came from one sign-in. */
  family: string;
  /** The pair that this one replaces, which works until this one is first used. */
  parent?: Session;
  accessExpired?: boolean;
}

export interface State {
  url: string;
  now(): string;
  epoch: string;
  epochStartedAt: string;
  logins: Login[];
  sessions: Session[];
  nurseries: Nursery[];
  files: Map<string, ArrayBuffer>;
  /** The account that placed each request. */
  buyers: Map<string, string>;
}

/** The routes are built once and handed a state with each request, so a new server costs nothing. */
export interface MemoryEnv {
  Bindings: State;
}

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidFields(describeIssues(result.error));
  return result.data;
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw notFound();
  return value;
}

export function issueTokens(state: State, login: Login, parent?: Session): Tokens {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  state.sessions.push({ ...tokens, login, parent, family: parent?.family ?? randomUUID() });
  return tokens;
}

export function presentToken(state: State, matches: (session: Session) => boolean): Session {
  const session = state.sessions.find(matches);
  if (!session) throw new HttpError('unauthorized', 'The token is no longer valid.');
  state.sessions = state.sessions.filter((other) => other !== session.parent);
  return session;
}

export function callerOf(c: Context<MemoryEnv>, role: Role): Login {
  const token = c.req.header('Authorization')?.replace('Bearer ', '');
  const { login } = presentToken(
    c.env,
    (session) => session.accessToken === token && !session.accessExpired,
  );
  if (login.account.role !== role) throw new HttpError('forbidden', `This needs the ${role} role.`);
  return login;
}

export const nurseryOf = (c: Context<MemoryEnv>, { supplierId } = callerOf(c, 'supplier')) =>
  found(c.env.nurseries.find(({ supplier }) => supplier.id === supplierId));
