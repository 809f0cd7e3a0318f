import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { listingOp } from '../support/ops';
import { seedListings } from '../support/seed';
import { startTestServer } from '../support/server';
import { expireAccessTokens } from '../support/sessions';
import { addApprovedListing, addListing, addPhoto, applied, review } from '../support/stock';

/** The server is reached over plain HTTP, as it is behind a TLS proxy at this address. */
const PUBLIC_URL = 'https://stock.example.test';

const server = await startTestServer({ settings: { publicUrl: PUBLIC_URL } });
afterAll(() => server.close());

/** A browser that holds this session token and follows no redirect. */
function browserWith(token = '', origin = PUBLIC_URL) {
  async function send(method: string, path: string, form = {}) {
    const reply = await fetch(server.url + path, {
      method,
      headers: { Cookie: `stockbed_desk=${token}`, Origin: origin },
      body: method === 'POST' ? new URLSearchParams(form) : undefined,
      redirect: 'manual',
    });
    const { status, headers } = reply;
    return { status, headers, location: headers.get('Location'), html: await reply.text() };
  }
  return {
    send,
    open: (path: string) => send('GET', path),
    submit: (path: string, form = {}) => send('POST', path, form),
  };
}

const signIn = ({ email, password }, query = '') =>
  browserWith().submit(`/admin/sign-in${query}`, { email, password });

async function openDesk(nursery = 'Alder Creek Nursery') {
  const [admin, supplier] = [await server.addAdmin(), await server.addSupplier({ nursery })];
  return { admin, supplier, desk: browserWith(admin.accessToken) };
}

const pages = server.app.routes
  .filter(({ method, path }) => method !== 'ALL' && /^\/admin(?!\/(listings|assets))/.test(path))
  .map(({ method, path }) => ({ method, route: path, path: path.replace(':id', randomUUID()) }));

test('a mistyped address leads a browser to the queue, and is a 404 for an API client', async () => {
  for (const path of ['/admin/', '/admin/nothing']) {
    const page = await fetch(server.url + path, {
      headers: { Accept: 'text/html' },
      redirect: 'manual',
    });
    expect(page.headers.get('Location')).toBe('/admin');
    expect((await server.anonymous.get(path)).body.error.code).toBe('not_found');
  }
});

describe('access', () => {
  test.each(pages.filter(({ path }) => !/sign-in|password/.test(path)))(
    '$method $route sends all but a signed-in administrator to sign in',
    async ({ method, path }) => {
      const lapsed = await server.addAdmin();
      await expireAccessTokens(server.db, lapsed.accountId);
      const others = [{}, lapsed, await server.addSupplier(), await server.addBuyer()];
      for (const { accessToken } of others) {
        const { location } = await browserWith(accessToken).send(method, path);
        expect(location).toMatch(/^\/admin\/sign-in/);
      }
    },
  );

  test.each(pages.filter(({ method }) => method === 'POST'))(
    '$route refuses a form from another site',
    async ({ path }) => {
      const { accessToken } = await server.addAdmin();
      for (const origin of ['https://other.example.test', 'null']) {
        expect((await browserWith(accessToken, origin).submit(path)).status).toBe(403);
      }
    },
  );

  test.each(pages)(
    '$method $route allows no script and survives nonsense',
    async ({ method, path }) => {
      const nonsense = '?nursery=7&decided=%00&cursor=x&approved=-1&next=%0A';
      for (const form of [{}, { email: '\0', version: '1e99' }, { reason: 'x'.repeat(70_000) }]) {
        const { status, headers } = await (
          await openDesk()
        ).desk.send(method, path + nonsense, form);
        expect(status).toBeLessThan(500);
        expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'none'(?!.*script)/);
        expect(headers.get('Cache-Control')).toBe('no-store');
      }
    },
  );

  test('the session cookie does not open the API', async () => {
    expect((await (await openDesk()).desk.open('/admin/listings')).status).toBe(401);
  });
});

describe('signing in', () => {
  test('gives a cookie that scripts and plain HTTP never see, until signing out ends it', async () => {
    const cookie = (await signIn(await server.addAdmin())).headers.get('Set-Cookie');
    expect(cookie).toMatch(/Path=\/admin; HttpOnly; Secure; SameSite=Lax/);

    const desk = browserWith(cookie.split(/[=;]/)[1]);
    expect((await desk.open('/admin')).status).toBe(200);
    await desk.submit('/admin/sign-out');
    expect((await desk.open('/admin')).status).toBe(303);
  });

  test('is for administrators only', async () => {
    for (const account of [await server.addBuyer(), await server.addSupplier()]) {
      const { status, headers } = await signIn(account);
      expect([status, headers.get('Set-Cookie')]).toEqual([403, null]);
    }
  });

  test('shares its allowance of wrong passwords with the API', async () => {
    const admin = await server.addAdmin();
    const guess = { email: admin.email, password: 'not the password' };
    for (let round = 0; round < 5; round++) {
      expect((await signIn(guess)).status).toBe(401);
      await server.anonymous.post('/auth/staff-login', guess);
    }
    expect(await signIn(admin)).toMatchObject({
      status: 429,
      html: expect.stringContaining('Too many attempts'),
    });
  });

  test.each([
    ['/admin/prices', '/admin/prices'],
    ['https://other.example.test/admin', '/admin'],
    ['//other.example.test', '/admin'],
    ['/admin/sign-out', '/admin'],
  ])('on the way to %s leads to %s', async (next, location) => {
    const query = `?${new URLSearchParams({ next })}`;
    expect(await signIn(await server.addAdmin(), query)).toMatchObject({ location });
  });
});

describe('reviewing', () => {
  test('markup in any name, note or reason stays text', async () => {
    const markup = '"></textarea></title><marquee>';
    const { admin, supplier, desk } = await openDesk(markup);
    const texts = { commonName: markup, botanicalName: markup, grade: markup, notes: markup };
    const approved = await addApprovedListing(supplier, admin, texts);
    await applied(supplier, listingOp.update(approved, { unitPrice: '50.00' }));

    for (const { html } of [
      await desk.open(`/admin?nursery=${supplier.supplierId}`),
      await desk.open(`/admin/prices?nursery=${supplier.supplierId}`),
      await desk.submit(`/admin/review/${approved.id}`, {
        decision: 'reject',
        reason: markup,
        version: 0,
      }),
      await signIn({ email: markup, password: markup }),
    ]) {
      expect(html).toContain('&lt;marquee&gt;');
      expect(html).not.toContain('<marquee>');
    }
  });

  test('price changes leave out a listing that changed in more, or was rejected since', async () => {
    const { admin, supplier, desk } = await openDesk();
    const reprice = async (changes = {}) =>
      applied(
        supplier,
        listingOp.update(await addApprovedListing(supplier, admin), {
          unitPrice: '50.00',
          ...changes,
        }),
      );
    const priceOnly = await reprice({ quantity: 3, sku: 'A1' });
    await reprice({ notes: 'Now staked' });
    await reprice({ photos: [{ key: (await addPhoto(supplier)).key }] });
    const rejected = await review(admin, await reprice(), 'Too dear');
    await applied(supplier, listingOp.update(rejected, { action: 'submit' }));
    await addListing(supplier, { action: 'submit' });

    const { html } = await desk.open(`/admin/prices?nursery=${supplier.supplierId}`);
    expect(html.match(/(?<=type="checkbox" name=")[^"]+/g)).toEqual([priceOnly.id]);
    expect((await desk.open(`/admin/review/${rejected.id}`)).html).toContain('Too dear');
  });

  test("a decision that comes after a colleague's says what they decided", async () => {
    const { admin, supplier, desk } = await openDesk();
    const listing = await addListing(supplier, { action: 'submit' });
    await review(admin, listing, 'Photo unclear');

    const reply = await desk.submit(`/admin/review/${listing.id}`, {
      decision: 'approve',
      version: listing.version,
    });
    expect(reply.status).toBe(409);
    expect(reply.html).toMatch(/no longer waiting: it was rejected.*Photo unclear/);
  });

  test("a nursery's draft is not shown", async () => {
    const { supplier, desk } = await openDesk();
    const reply = await desk.open(`/admin/review/${(await addListing(supplier)).id}`);
    expect(reply).toMatchObject({ status: 404, html: expect.stringContaining('no such listing') });
  });

  test('a long queue goes on over pages, each listing once', async () => {
    const { supplier, desk } = await openDesk();
    const listings = await seedListings(
      server.db,
      supplier.supplierId,
      Array(60).fill({ status: 'pending' }),
    );

    const first = await desk.open(`/admin?nursery=${supplier.supplierId}`);
    const second = await desk.open(
      first.html.match(/[^"]+(?=">Newer listings)/)[0].replace('&amp;', '&'),
    );
    const shown = (first.html + second.html).match(/(?<=<li><a href="\/admin\/review\/)[\w-]+/g);
    expect(shown.sort()).toEqual(listings.map(({ id }) => id).sort());
  });
});
