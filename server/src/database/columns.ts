import { bigint, timestamp } from 'drizzle-orm/pg-core';

/** Kept to the millisecond, as JavaScript does, so that a time read back compares equal. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** A row's place among its supplier's changes, from `SupplierChange.nextSeq`. */
export const changeNumber = () => bigint({ mode: 'number' }).notNull();
