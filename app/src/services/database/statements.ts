import { getTableColumns, getTableName, sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';

/** Builds a query once per database. For statements that every save runs. */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}

/** Like `inArray`, but one parameter however long the list. A placeholder takes the list as JSON. */
export const isAmong = (column: SQLWrapper, list: readonly string[] | Placeholder) =>
  sql`${column} in (select value from json_each(${Array.isArray(list) ? JSON.stringify(list) : list}))`;

const cellOf = (column: SQLiteColumn, index: number) =>
  column.dataType === 'json' ? `nullif(value -> ${index}, 'null')` : `value ->> ${index}`;

/**
 * Inserts or updates any number of rows in one statement. Columns that the rows do not name keep
 * their value.
 */
export async function upsertAll<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  key: SQLiteColumn,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([field]) => field in first,
  );
  const names = columns.map(([, column]) => column.name);
  const values = rows.map((row: Record<string, unknown>) => columns.map(([field]) => row[field]));
  const updates = names
    .filter((name) => name !== key.name)
    .map((name) => `${name} = excluded.${name}`);

  const insert = `insert into ${getTableName(table)} (${names.join()})
    select ${columns.map(([, column], index) => cellOf(column, index)).join()}`;
  const orUpdate = `on conflict (${key.name}) do update set ${updates.join()}`;
  await db.run(
    sql`${sql.raw(insert)} from json_each(${JSON.stringify(values)}) where true ${sql.raw(orUpdate)}`,
  );
}
