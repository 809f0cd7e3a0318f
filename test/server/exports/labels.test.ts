import { randomUUID } from 'node:crypto';
import { labelCode, MAX_LABELS_PER_FILE } from '@stockbed/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { printPdf, readPdf } from '../../support/documents';
import { seedListings } from '../../support/seed';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const INCH = 72;
const MM = INCH / 25.4;

/** Where the labels are cut on each stock. */
const STOCKS = [
  {
    paper: 'a4',
    labels: 21,
    left: 7.2 * MM,
    top: 15.15 * MM,
    pitch: 66 * MM,
    width: 63.5 * MM,
    height: 38.1 * MM,
  },
  {
    paper: 'letter',
    labels: 30,
    left: 0.1875 * INCH,
    top: 0.5 * INCH,
    pitch: 2.75 * INCH,
    width: 2.625 * INCH,
    height: INCH,
  },
];

const LONGEST = {
  commonName: 'W'.repeat(80),
  botanicalName: `Cedrus atlantica '${'Glauca Pendula '.repeat(9)}'`,
  containerSize: 'W'.repeat(40),
  grade: 'three times transplanted '.repeat(3),
  sku: '0'.repeat(64),
};

async function nurseryWith(listings: object[]) {
  const supplier = await server.addSupplier();
  const listingIds = (await seedListings(server.db, supplier.supplierId, listings)).map(
    ({ id }) => id,
  );
  const order = (choices = {}) =>
    supplier.post('/exports/labels', { listingIds, paper: 'a4', ...choices });
  return { listingIds, order };
}

describe.each(STOCKS)('on $paper stock', ({ paper, labels, left, top, pitch, width, height }) => {
  /** A label less a millimetre all round, for the printer's drift. */
  const labelAt = (slot: number) => ({
    left: left + (slot % 3) * pitch + MM,
    top: top + Math.floor(slot / 3) * height + MM,
    width: width - 2 * MM,
    height: height - 2 * MM,
  });
  const everyLabel = Array.from({ length: labels }, (_, slot) => labelAt(slot));

  test('each printed label scans as its own listing', async () => {
    const { listingIds, order } = await nurseryWith(Array(labels + 1).fill({}));
    const [first, second] = await printPdf((await order({ paper })).body);

    const codes = await Promise.all([...everyLabel.map(first.scan), second.scan(labelAt(0))]);
    expect(codes).toEqual(listingIds.map(labelCode));
  });

  test('the longest names leave no ink outside their labels', async () => {
    const { order } = await nurseryWith([LONGEST, {}, { ...LONGEST, botanicalName: null }]);
    const [sheet] = await printPdf((await order({ paper, copies: labels / 3 })).body);

    const inks = await Promise.all(everyLabel.map(sheet.inkIn));
    expect(inks).not.toContain(0);
    expect(inks.reduce((sum, ink) => sum + ink)).toBe(sheet.ink);
  });

  test('copies follow one another, after the labels already used', async () => {
    const { listingIds, order } = await nurseryWith([{}, {}]);
    const [sheet] = await printPdf((await order({ paper, copies: 2, skip: 1 })).body);

    const [a, b] = listingIds.map(labelCode);
    const codes = await Promise.all(everyLabel.slice(0, 6).map(sheet.scan));
    expect(codes).toEqual([undefined, a, a, b, b, undefined]);
  });
});

test('a label gives the names, the size in the chosen units and the SKU', async () => {
  const { order } = await nurseryWith([{ sku: '00417' }]);
  const [{ text }] = await readPdf((await order({ units: 'imperial' })).body);
  expect(text).toBe(`Acer palmatum 'Bloodgood' Japanese Maple 45L · 5' 11" SKU 00417`);
});

test("another nursery's listing is as unknown as one that does not exist", async () => {
  const [own, other] = [await nurseryWith([{}]), await nurseryWith([{}])];
  for (const id of [...other.listingIds, randomUUID()]) {
    expect((await own.order({ listingIds: [...own.listingIds, id] })).status).toBe(404);
  }
});

test.each([
  [{ copies: MAX_LABELS_PER_FILE + 1 }, 413, /at most 5000 labels/],
  [{ copies: 0 }, 400, /^copies/],
  [{ skip: 21 }, 400, /^skip/],
  [{ listingIds: [] }, 400, /^listingIds/],
  [{ paper: 'a3' }, 400, /^paper/],
])('an order with %j is refused with its cause', async (choices, status, cause) => {
  const reply = await (await nurseryWith([{}])).order(choices);
  expect(reply).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(cause) } },
  });
});
