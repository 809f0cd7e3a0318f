import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../server/src/database/connect';
import { migrateDatabase } from '../../server/src/database/migrate';
import { epochs } from '../../server/src/database/tables';
import { createLog } from '../../server/src/log';
import { createTestDatabase } from '../support/database';

async function emptyDatabase() {
  const { url, drop } = await createTestDatabase();
  const db = openDatabase(url);
  onTestFinished(() => db.$client.end().then(drop));
  return db;
}

test('servers that start together migrate once, and a later start keeps the epoch', async () => {
  const db = await emptyDatabase();
  await Promise.all([migrateDatabase(db), migrateDatabase(db), migrateDatabase(db)]);
  const before = await db.select().from(epochs);
  await migrateDatabase(db);
  expect(before).toHaveLength(1);
  expect(await db.select().from(epochs)).toEqual(before);
});

test('connections cut in or just before a transaction cost the pool nothing', async () => {
  const db = await emptyDatabase();
  for (let cut = 0; cut <= db.$client.options.max; cut++) {
    const cutInside = db.transaction((tx) =>
      tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );
    await expect(cutInside).rejects.toThrow();

    db.$client.once('acquire', (client) => client.connection.stream.destroy());
    await expect(db.transaction(async () => {})).rejects.toThrow();
  }
  expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
});

test('a failed query is logged without its values', async () => {
  const db = await emptyDatabase();
  const lines: string[] = [];
  const log = createLog('error', { write: (line) => lines.push(line) });
  await db
    .execute(sql`select ${'secret-hash'} from missing`)
    .catch((err) => log.error({ err }, 'Failed'));
  expect(lines.join()).toContain('does not exist');
  expect(lines.join()).not.toContain('secret-hash');
});
