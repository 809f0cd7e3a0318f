import { getTableColumns, getTableName, sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqlValue } from '../platform';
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

/** A power of two, as every statement's number of rows is, so that few need preparing. */
const MOST_ROWS_AT_ONCE = 64;

function upsertStatement(key: SQLiteColumn, columns: SQLiteColumn[]) {
  const names = columns.map(({ name }) => name);
  const updates = names
    .filter((name) => name !== key.name)
    .map((name) => `${name} = excluded.${name}`);
  const row = `(${names.map(() => '?').join()})`;
  const insert = `insert into ${getTableName(key.table)} (${names.join()}) values ${row}`;
  const orUpdate = `on conflict (${key.name}) do update set ${updates.join()}`;
  return (rowCount: number) => `${insert}${`,${row}`.repeat(rowCount - 1)} ${orUpdate}`;
}

function parametersOf(rows: Record<string, unknown>[], fields: [string, SQLiteColumn][]) {
  const parameters: SqlValue[] = [];
  for (const row of rows) {
    for (const [field, column] of fields) {
      const value = row[field];
      parameters.push(value == null ? null : (column.mapToDriverValue(value) as SqlValue));
    }
  }
  return parameters;
}

/**
 * Inserts or updates any number of rows. Columns that the rows do not name keep their value.
 * Drizzle's own insert takes longer to build than SQLite takes to run it.
 */
export async function upsertAll<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  key: SQLiteColumn,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const fields = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([field]) => field in first,
  );
  const statementFor = upsertStatement(
    key,
    fields.map(([, column]) => column),
  );
  let rowCount = MOST_ROWS_AT_ONCE;
  for (let start = 0; start < rows.length; start += rowCount) {
    while (start + rowCount > rows.length) rowCount /= 2;
    const parameters = parametersOf(rows.slice(start, start + rowCount), fields);
    await db.connection.query(statementFor(rowCount), parameters);
  }
}
