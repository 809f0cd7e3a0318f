import { readFile } from 'node:fs/promises';
import { LISTING_STATUSES, listingFieldsSchema } from '@stockbed/domain';
import Papa from 'papaparse';
import { z } from 'zod';
import { COLOURS, LEAVES } from './pictures/brush';
import { FLOWERS } from './pictures/flowers';
import { HABITS } from './pictures/habits';

const keyOf = <Table extends object>(table: Table) =>
  z.custom<keyof Table>((key) => String(key) in table);

const plantSchema = listingFieldsSchema.partial().extend({
  sku: z.string(),
  quantity: z.int(),
  status: z.enum(LISTING_STATUSES),
  look: z.preprocess(
    (words) => String(words).split(' '),
    z.tuple([
      keyOf(HABITS),
      keyOf(LEAVES),
      keyOf(COLOURS),
      keyOf(FLOWERS).optional(),
      keyOf(COLOURS).optional(),
    ]),
  ),
});
export type Plant = z.infer<typeof plantSchema>;

/** The sample nursery's stock, with the quantity and status that its story leads each line to. */
export async function readPlants(): Promise<Plant[]> {
  const csv = await readFile(new URL('plants.csv', import.meta.url), 'utf8');
  const dynamicTyping = (column: string | number) => column !== 'unitPrice';
  return plantSchema.array().parse(Papa.parse(csv.trim(), { header: true, dynamicTyping }).data);
}
