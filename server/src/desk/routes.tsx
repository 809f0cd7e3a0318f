/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { serveStatic } from '@hono/node-server/serve-static';
import type { MiddlewareHandler } from 'hono';
import type { ServerContext } from '../context';
import { handleErrors } from '../http/errors';
import { createRouter } from '../http/router';
import { FONT_FILES } from '../look';
import { ASSETS_DIR } from '../paths';
import { protectPage, requireAdmin } from './guards';
import { PATHS } from './links';
import { reviewPages } from './reviewPages';
import { signInPages } from './signInPages';
import { ErrorPage } from './views/ErrorPage';

const OPEN_PAGES = [PATHS.signIn, PATHS.passwordCode, PATHS.password];
const ADMIN_PAGES = [PATHS.queue, PATHS.prices, `${PATHS.review}/:id`, PATHS.signOut];

const FONT_CACHE_SECONDS = 7 * 24 * 60 * 60;

/** The review desk. Its guards go on page by page, because the admin API shares the /admin prefix. */
export function deskRoutes(context: ServerContext) {
  const desk = createRouter();
  desk.onError(
    handleErrors(context.log, (c, { status }) => c.html(<ErrorPage status={status} />, status)),
  );

  for (const name of ['base.css', 'pages.css', 'logo.svg']) {
    desk.get(`${PATHS.assets}/${name}`, serveStatic({ root: ASSETS_DIR, path: name }));
  }
  for (const [font, path] of Object.entries(FONT_FILES)) {
    desk.get(`${PATHS.assets}/${font}.ttf`, (c, next) => {
      c.header('Cache-Control', `public, max-age=${FONT_CACHE_SECONDS}`);
      return serveStatic({ path })(c, next);
    });
  }

  const guards = protectPage(context.settings.publicUrl);
  for (const path of OPEN_PAGES) desk.use(path, ...guards);
  for (const path of ADMIN_PAGES) desk.use(path, ...guards, requireAdmin);
  desk.route('/', signInPages(context));
  desk.route('/', reviewPages(context));
  return desk;
}

/** Goes after every route. A browser at a mistyped address gets the queue, an API client its 404. */
export const leadStraysToQueue: MiddlewareHandler = async (c, next) =>
  c.req.path.startsWith(PATHS.queue) && c.req.header('Accept')?.includes('text/html')
    ? c.redirect(PATHS.queue, 303)
    : next();
