import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { handleErrors } from '../../server/src/http/errors';
import { createLog } from '../../server/src/log';
import { createClient } from '../support/client';
import { peopleOf, type NewNursery, type NewPerson } from '../support/people';
import { authRoutes } from './authRoutes';
import { emptyNursery } from './nursery';
import { staffRoutes } from './staffRoutes';
import { issueTokens, type Login, type MemoryEnv, type State } from './state';
import { supplierRoutes } from './supplierRoutes';

const routes = new Hono<MemoryEnv>()
  .onError(handleErrors(createLog('error')))
  .get('/health', (c) => c.json({ status: 'ok' }))
  .route('/', authRoutes)
  .route('/', supplierRoutes)
  .route('/', staffRoutes);

/**
 * The API with no database and no port: call `app.fetch`. It shares with `startTestServer` all
 * that the contract suite uses. Tokens expire only when told to.
 */
export function createMemoryServer({ now = () => new Date().toISOString() } = {}) {
  const url = 'http://memory.invalid';
  const newEpoch = () => ({ epoch: randomUUID(), epochStartedAt: now() });
  const state: State = {
    url,
    now,
    ...newEpoch(),
    logins: [],
    sessions: [],
    nurseries: [],
    files: new Map(),
    buyers: new Map(),
  };
  const fetch = async (request: Request) => routes.fetch(request, state);

  async function createSupplier({ nursery: name, ...details }: NewNursery) {
    const id = randomUUID();
    state.nurseries.push(
      emptyNursery({
        ...details,
        id,
        name,
        role: 'supplier',
        primaryLocationId: null,
        createdAt: now(),
      }),
    );
    return id;
  }

  async function signUp(person: NewPerson, supplierId?: string) {
    const login: Login = {
      account: { ...person, id: randomUUID(), language: 'en', emailDigest: true },
      password: randomUUID(),
      supplierId,
    };
    state.logins.push(login);
    return { accountId: login.account.id, password: login.password, ...issueTokens(state, login) };
  }

  return {
    url,
    app: { fetch },
    anonymous: createClient({ url, fetch }),
    ...peopleOf({ url, fetch, createSupplier, signUp }),
    async expireAccessTokens({ accountId }: { accountId: string }) {
      for (const session of state.sessions) {
        if (session.login.account.id === accountId) session.accessExpired = true;
      }
    },
    async endSessions({ accountId }: { accountId: string }) {
      state.sessions = state.sessions.filter(({ login }) => login.account.id !== accountId);
    },
    renewEpoch: async () => void Object.assign(state, newEpoch()),
    /** Gives a function that restores the nurseries' data of this moment, in a new epoch. */
    backUp() {
      const copy = structuredClone(state.nurseries);
      return () => void Object.assign(state, newEpoch(), { nurseries: structuredClone(copy) });
    },
    async close() {},
  };
}
