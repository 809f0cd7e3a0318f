import { credentialsSchema } from '@stockbed/domain';
import { Hono } from 'hono';
import { HttpError } from '../../server/src/http/errors';
import { issueTokens, nurseryOf, parse, presentToken, type MemoryEnv } from './state';

export const authRoutes = new Hono<MemoryEnv>()
  .post('/auth/login', async (c) => {
    const { email, password } = parse(credentialsSchema, await c.req.json());
    const login = c.env.logins.find(({ account }) => account.email === email);
    if (!login?.supplierId) {
      throw new HttpError('no_supplier_access', 'This account has no supplier access.');
    }
    if (login.password !== password) throw new HttpError('wrong_password', 'Wrong password.');

    const { supplier } = nurseryOf(c, login);
    const organization = { id: supplier.orgId, name: supplier.name };
    return c.json({ ...issueTokens(c.env, login), supplier, account: login.account, organization });
  })
  .post('/auth/refresh', async (c) => {
    const { refreshToken } = await c.req.json();
    const parent = presentToken(c.env, (session) => session.refreshToken === refreshToken);
    return c.json(issueTokens(c.env, parent.login, parent));
  })
  .post('/auth/logout', async (c) => {
    const { refreshToken } = await c.req.json();
    const ended = c.env.sessions.find((session) => session.refreshToken === refreshToken);
    c.env.sessions = c.env.sessions.filter(({ family }) => family !== ended?.family);
    return c.body(null, 204);
  });
