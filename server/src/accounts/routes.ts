import {
  accountPreferencesSchema,
  accountSchema,
  credentialsSchema,
  FIELD_LIMITS,
  loginReplySchema,
  passwordResetSchema,
  requiredText,
  tokensSchema,
} from '@stockbed/domain';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { createRouter, jsonBody, jsonReply, route } from '../http/router';
import { savePreferences } from './accounts';
import { addressReader } from './clientAddress';
import { requestCode, resetPassword } from './passwordCodes';
import { refreshSession, signOut } from './sessions';
import { signInStaff, signInSupplier } from './signIn';

const refreshTokenBody = jsonBody(z.object({ refreshToken: requiredText(FIELD_LIMITS.token.max) }));

const login = route({
  method: 'post',
  path: '/auth/login',
  access: 'public',
  summary: 'Sign in as a supplier',
  request: { body: jsonBody(credentialsSchema) },
  responses: { 200: jsonReply(loginReplySchema, 'Signed in') },
});

const staffLogin = route({
  method: 'post',
  path: '/auth/staff-login',
  access: 'public',
  summary: 'Sign in as an administrator or a buyer',
  request: { body: jsonBody(credentialsSchema) },
  responses: { 200: jsonReply(tokensSchema.extend({ account: accountSchema }), 'Signed in') },
});

const refresh = route({
  method: 'post',
  path: '/auth/refresh',
  access: 'public',
  summary: 'Get new tokens. The old refresh token works until the new one is first used.',
  request: { body: refreshTokenBody },
  responses: { 200: jsonReply(tokensSchema, 'New tokens') },
});

const logout = route({
  method: 'post',
  path: '/auth/logout',
  access: 'public',
  summary: 'End a session and unregister its device',
  request: { body: refreshTokenBody },
  responses: { 204: { description: 'Signed out' } },
});

const passwordCode = route({
  method: 'post',
  path: '/auth/password-code',
  access: 'public',
  summary: 'Mail a code with which to set a password',
  request: { body: jsonBody(credentialsSchema.pick({ email: true })) },
  responses: { 204: { description: 'A code is on its way if there is such an account' } },
});

const password = route({
  method: 'post',
  path: '/auth/password',
  access: 'public',
  summary: "Set a password with a mailed code, and end the account's sessions",
  request: { body: jsonBody(passwordResetSchema) },
  responses: { 204: { description: 'The password is set' } },
});

const preferences = route({
  method: 'patch',
  path: '/account',
  access: 'supplier',
  summary: 'Change the language of mail, or turn the digest on or off',
  request: { body: jsonBody(accountPreferencesSchema.partial().strict()) },
  responses: { 200: jsonReply(accountSchema, 'The account') },
});

export function accountRoutes(context: ServerContext) {
  const { db } = context;
  const withAddress = addressReader(context);
  return createRouter()
    .openapi(login, async (c) =>
      c.json(await signInSupplier(db, withAddress(c, c.req.valid('json'))), 200),
    )
    .openapi(staffLogin, async (c) =>
      c.json(await signInStaff(db, withAddress(c, c.req.valid('json'))), 200),
    )
    .openapi(refresh, async (c) => {
      const tokens = await refreshSession(db, c.req.valid('json').refreshToken);
      if (!tokens) throw new HttpError('unauthorized', 'The session has ended. Sign in again.');
      return c.json(tokens, 200);
    })
    .openapi(logout, async (c) => {
      await signOut(db, c.req.valid('json').refreshToken);
      return c.body(null, 204);
    })
    .openapi(passwordCode, async (c) => {
      await requestCode(db, withAddress(c, c.req.valid('json')));
      return c.body(null, 204);
    })
    .openapi(password, async (c) => {
      await resetPassword(db, withAddress(c, c.req.valid('json')));
      return c.body(null, 204);
    })
    .openapi(preferences, async (c) =>
      c.json(await savePreferences(db, c.var.caller.account, c.req.valid('json')), 200),
    );
}
