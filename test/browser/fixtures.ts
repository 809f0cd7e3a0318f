import { test as base, expect, type Page } from '@playwright/test';
import { collectErrors } from './support/consoleErrors';
import { stockNursery, type Nursery } from './support/nursery';
import { holdPhone, type Phone } from './support/phone';
import { startPreviewServer, type PreviewServer } from './support/previewServer';

export { expect };
export { expectAccessible } from './support/accessibility';

type Staff = Awaited<ReturnType<PreviewServer['addAdmin']>>;

interface Fixtures {
  /** A test fails if any are left here when it ends. */
  consoleErrors: string[];
  /** New and empty in every test. */
  nursery: Nursery;
  /** The test's `page`. It signs in to `nursery` unless given another login. */
  phone: Phone;
  /** A window that shares no storage with `page`. */
  otherWindow: Page;
  otherPhone: Phone;
}

interface WorkerFixtures {
  server: PreviewServer;
  admin: Staff;
  buyer: Staff;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  server: [
    async ({ browser }, use) => {
      const server = await startPreviewServer();
      await use(server);
      await Promise.all(browser.contexts().map((context) => context.close()));
      await server.close();
    },
    { scope: 'worker' },
  ],
  admin: [async ({ server }, use) => use(await server.addAdmin()), { scope: 'worker' }],
  buyer: [async ({ server }, use) => use(await server.addBuyer()), { scope: 'worker' }],
  baseURL: ({ server }, use) => use(server.url),

  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors, 'Errors in the console').toEqual([]);
    },
    { auto: true },
  ],
  nursery: async ({ server, admin }, use) => use(stockNursery(await server.addSupplier(), admin)),
  phone: ({ page, nursery }, use) => use(holdPhone(page, nursery)),
  otherWindow: async ({ browser, consoleErrors }, use) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await use(await context.newPage());
    await context.close();
  },
  otherPhone: ({ otherWindow, nursery }, use) => use(holdPhone(otherWindow, nursery)),
});
