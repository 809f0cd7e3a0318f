import { z } from 'zod';
import { invalidFields } from './errors';

const PAGE = { usual: 50, max: 200 };

export const encodeCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

export const notACursor = (field: string) =>
  invalidFields({ [field]: 'This is not a cursor of this server.' });

/** Reads back what `encodeCursor` wrote. No cursor, or an empty one, is the beginning. */
export function readCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined;
  const position = schema.safeParse(decodeCursor(cursor));
  if (!position.success) throw notACursor('cursor');
  return position.data;
}

export const limitSchema = ({ usual, max }: typeof PAGE) =>
  z.coerce.number().int().min(1).max(max).default(usual);

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: limitSchema(PAGE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Takes up to `limit + 1` rows. The extra one is where the next page starts. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  read: { item(row: Row): Item; position(row: Row): unknown },
) {
  const next = rows[limit];
  return {
    items: rows.slice(0, limit).map(read.item),
    nextCursor: next ? encodeCursor(read.position(next)) : null,
  };
}
