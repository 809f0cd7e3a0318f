import { sql } from 'drizzle-orm';

export type Interval = `${number} ${'minutes' | 'hour' | 'hours' | 'days'}`;

/** Expiry goes by the database's clock, the only one that all processes share. */
export const NOW = sql`now()`;

export const fromNow = (interval: Interval) => sql`now() + ${interval}::interval`;

export const ago = (interval: Interval) => sql`now() - ${interval}::interval`;
