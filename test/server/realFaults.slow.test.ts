import { setTimeout as pause } from 'node:timers/promises';
import { execa } from 'execa';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { accountMakers } from '../support/accounts';
import { createDeployment } from '../support/builtServer';
import { signedInPhone, sold, wholeStock } from '../support/phone/nursery';

const NURSERIES = 10;
const PHONES_EACH = 5;
const STOCK = 100_000;
const PATIENTLY = { timeout: 240_000 };

beforeAll(async () => void (await execa('npm', ['run', 'build'])));

/** Sends each request to the next process in turn, as a load balancer would. */
function balanceOver(processes) {
  const url = 'http://balancer.invalid';
  let turn = 0;
  const next = () => processes[turn++ % processes.length].url;
  return { url, fetch: (request) => fetch(request.url.replace(url, next()), request) };
}

test('fifty phones lose and repeat nothing through kill -9, cut connections and SIGTERM', async () => {
  const { db, startProcess, close } = await createDeployment();
  onTestFinished(close);
  const processes = await Promise.all([startProcess(), startProcess()]);
  const balancer = balanceOver(processes);

  const sellers = [];
  for (let nursery = 0; nursery < NURSERIES; nursery += 1) {
    const supplier = await accountMakers(db, balancer).addSupplier();
    for (let count = 0; count < PHONES_EACH; count += 1) {
      const phone = await signedInPhone(balancer, supplier);
      const listing = await phone.app.listings.create({ commonName: 'Box', quantity: STOCK });
      sellers.push({ supplier, phone, listing, sales: 0 });
    }
  }

  const syncs = { whole: 0, broken: 0 };
  let selling = true;
  const load = sellers.map(async (seller) => {
    while (selling) {
      seller.sales += 1;
      await seller.phone.edit(seller.listing, sold(STOCK - seller.sales));
      syncs[(await seller.phone.app.sync.syncNow()) ? 'whole' : 'broken'] += 1;
      await pause(1);
    }
  });
  const letSalesGoThrough = () =>
    expect.poll(() => syncs.whole, PATIENTLY).toBeGreaterThan(syncs.whole + 100);
  async function replace(index, signal) {
    const { child } = processes[index];
    process.kill(child.pid, signal);
    const { exitCode } = await child;
    processes[index] = await startProcess();
    return exitCode;
  }

  for (const index of [0, 1]) {
    await letSalesGoThrough();
    await replace(index, 'SIGKILL');
    await letSalesGoThrough();
    await db.$client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()`,
    );
  }
  await letSalesGoThrough();
  expect(await replace(0, 'SIGTERM')).toBe(0);
  selling = false;
  await Promise.all(load);

  expect(syncs.broken).toBeGreaterThan(0);
  for (const { supplier, phone, listing, sales } of sellers) {
    await expect.poll(phone.app.sync.syncNow, PATIENTLY).toBe(true);
    const stored = (await wholeStock(supplier)).listings.find(({ id }) => id === listing.id);
    expect(stored).toMatchObject({ quantity: STOCK - sales, version: sales + 1 });
    expect(await phone.app.listings.get(listing.id)).toEqual({ ...stored, syncState: 'synced' });
  }
});
