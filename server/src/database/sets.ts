import { sql, type Column } from 'drizzle-orm';

export type ElementType = 'uuid' | 'text' | 'json' | 'bigint' | 'timestamptz';

/** A whole list as one parameter, so that a statement for a thousand rows is as short as for one. */
export const arrayOf = (type: ElementType, values: unknown[]) =>
  sql`${sql.param(values)}::${sql.raw(type)}[]`;

export const isAnyOf = (column: Column, values: string[]) =>
  sql`${column} = any(${sql.param(values)})`;
