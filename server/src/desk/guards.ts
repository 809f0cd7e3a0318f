import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { csrf } from 'hono/csrf';
import { createMiddleware } from 'hono/factory';
import { secureHeaders } from 'hono/secure-headers';
import type { Caller, ServerEnv } from '../http/access';
import { limitBody } from '../http/limits';
import { link, PATHS } from './links';

export const SESSION_HOURS = 12;

const COOKIE = 'stockbed_desk';

/** The desk has no scripts, so none may run, whatever a name or a note holds. */
const HEADERS = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'"],
    fontSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: 'DENY',
  // Under the default, no-referrer, a browser sends its forms with `Origin: null`.
  referrerPolicy: 'same-origin',
  // It would bind the operator's whole domain, so it is their proxy's to send.
  strictTransportSecurity: false,
});

/** For every page. Behind a TLS proxy a form's origin is the public one, not the request's. */
export const protectPage = (publicUrl: string) => [
  HEADERS,
  csrf({
    origin: (origin, c) => [publicUrl, c.req.url].some((url) => new URL(url).origin === origin),
  }),
  limitBody(),
];

export interface SignedIn {
  Variables: ServerEnv['Variables'] & { caller: Caller };
}

/** Sends anyone but a signed-in administrator to sign in, and from there back to this page. */
export const requireAdmin = createMiddleware<SignedIn>(async (c, next) => {
  const token = getCookie(c, COOKIE);
  const caller = token ? await c.var.findCaller(token) : undefined;
  if (caller?.account.role !== 'admin') {
    const { pathname, search } = new URL(c.req.url);
    return c.redirect(link(PATHS.signIn, { next: pathname + search }), 303);
  }
  c.set('caller', caller);
  return next();
});

export const keepSession = (c: Context, accessToken: string, publicUrl: string) =>
  setCookie(c, COOKIE, accessToken, {
    path: PATHS.queue,
    httpOnly: true,
    sameSite: 'Lax',
    secure: new URL(publicUrl).protocol === 'https:',
    maxAge: SESSION_HOURS * 60 * 60,
  });

export const forgetSession = (c: Context) => deleteCookie(c, COOKIE, { path: PATHS.queue });
