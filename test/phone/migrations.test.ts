import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../app/src/services/database/database';
import { MIGRATIONS } from '../../app/src/services/database/migrations';
import { rebuildListingColumns } from '../../app/src/services/inventory/rebuildListingColumns';
import { createHardware } from '../support/phone/hardware';

const VERSION_1_DUMP = new URL('../storedData/format-1/phone.sql', import.meta.url);

function loadVersion1Database() {
  const { database, services } = createHardware();
  onTestFinished(() => database.close());
  database.exec(readFileSync(VERSION_1_DUMP, 'utf8'));
  return { database, connection: services(fetch).connection };
}

function readSnapshot(database) {
  return {
    version: database.get('pragma user_version').user_version,
    records: database.all('select * from records order by id'),
    outbox: database.all('select * from outbox order by sequence'),
  };
}

function rejectWithDiskFull() {
  return Promise.reject(new Error('SQLITE_FULL'));
}

test('migrating preserves every existing value in records and outbox', async () => {
  const { database, connection } = loadVersion1Database();
  const expected = { ...readSnapshot(database), version: MIGRATIONS.length };

  await openDatabase(connection, rebuildListingColumns);

  expect(readSnapshot(database)).toMatchObject(expected);
});

test('migrating computes name_sort_key for more listings than one rebuild batch', async () => {
  const { database, connection } = loadVersion1Database();
  const copyCount = 1_200;
  for (let index = 0; index < copyCount; index++) {
    database.run(
      `insert into records (id, entity, deleted, sync_state, status, record)
       select ?, entity, deleted, sync_state, status, record from records
       where status = 'withdrawn' limit 1`,
      `copy-${index}`,
    );
  }

  await openDatabase(connection, rebuildListingColumns);

  const rows = database.all(
    "select id from records where id like 'copy-%' and name_sort_key like 'box%'",
  );
  expect(rows).toHaveLength(copyCount);
});

test('a failure in afterMigrations rolls back the schema change', async () => {
  const { database, connection } = loadVersion1Database();
  const expected = readSnapshot(database);

  await expect(openDatabase(connection, rejectWithDiskFull)).rejects.toThrow('SQLITE_FULL');

  expect(readSnapshot(database)).toEqual(expected);
});

test('afterMigrations does not run when the schema is current', async () => {
  const { connection } = loadVersion1Database();
  await openDatabase(connection, rebuildListingColumns);
  const afterMigrations = vi.fn();

  await openDatabase(connection, afterMigrations);

  expect(afterMigrations).not.toHaveBeenCalled();
});

test('a database with a newer user_version is rejected unmodified', async () => {
  const { database, connection } = loadVersion1Database();
  database.exec('pragma user_version = 999');
  const expected = readSnapshot(database);

  await expect(openDatabase(connection, rebuildListingColumns)).rejects.toThrow('user_version 999');

  expect(readSnapshot(database)).toEqual(expected);
});
