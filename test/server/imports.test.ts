import { CFB } from '@e965/xlsx';
import { IMPORT_LIMITS, importPreviewSchema } from '@stockbed/domain';
import { zipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeJpeg } from '../support/jpeg';
import { startTestServer, type TestServer } from '../support/server';
import { stockList, workbook } from '../support/spreadsheets';
import { addSite } from '../support/stock';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function preview(content: string | Uint8Array, choices: Record<string, string> = {}) {
  const form = new FormData();
  form.set('file', new File([content], 'stock'));
  for (const [name, value] of Object.entries(choices)) form.set(name, value);
  const supplier = await server.addSupplier();
  return { supplier, ...(await supplier.post('/imports/preview', form)) };
}

const plants = (count: number) => `Name,Qty\n${'Oak,1\n'.repeat(count)}`;

/** The streams in which Excel keeps a workbook that has a password. */
function lockedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptionInfo', Buffer.from([4, 0, 4, 0, 64, 0, 0, 0]));
  CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(4096, 7));
  return CFB.write(container, { type: 'buffer' });
}

function archiveThatUnderstatesItsSize() {
  const content = new Uint8Array(IMPORT_LIMITS.maxUnpackedBytes + 1);
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': content }, { level: 1 }));
  archive.writeUInt32LE(1_000, 22);
  return archive;
}

test('previews a workbook and stores nothing', async () => {
  const { supplier, status, body } = await preview(workbook({ Stock: stockList(3) }));
  expect(status).toBe(200);
  expect(importPreviewSchema.parse(body).rows).toHaveLength(3);
  expect(body.skipped).toMatchObject([{ line: 1, reason: 'Holds column titles.' }]);
  expect((await supplier.get('/sync')).body.listings).toEqual([]);
});

test("knows the nursery's own sites in the titles of its columns", async () => {
  const list = 'Name,Qty Dayton,Qty Canby\nOak,4,2';
  const { supplier, body } = await preview(list);
  expect(body.rows).toMatchObject([{ problems: [{ code: 'other_quantity' }] }]);
  await addSite(supplier, { name: 'Canby' });
  const again = await supplier.upload('/imports/preview', Buffer.from(list), 'stock.csv');
  expect(again.body.rows).toMatchObject([{ location: 'Dayton' }, { location: 'Canby' }]);
});

test('takes corrected columns, and names a correction that it cannot use', async () => {
  const ignoring = await preview(plants(1), { columns: '[{"index": 1, "role": "ignore"}]' });
  expect(ignoring.body.rows[0].fields).toEqual({ commonName: 'Oak' });
  for (const columns of ['[', '[{"index": 1, "role": "colour"}]']) {
    const { status, body } = await preview(plants(1), { columns });
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('columns')]);
  }
  expect((await preview(plants(1), { sheet: 'Trees' })).body.error.reason).toBe('no_such_sheet');
});

test('reads exactly as many rows as the limit', async () => {
  const { body } = await preview(plants(IMPORT_LIMITS.maxRows));
  expect(body.rows).toHaveLength(IMPORT_LIMITS.maxRows);
});

test.each([
  ['file_too_large', 413, /10 MB/, () => Buffer.alloc(IMPORT_LIMITS.maxBytes + 1, 'a')],
  ['file_too_large', 413, /10 MB/, () => Buffer.alloc(IMPORT_LIMITS.maxBytes * 1.1, 'a')],
  ['too_many_rows', 413, /20,000 rows/, () => plants(IMPORT_LIMITS.maxRows + 1)],
  ['too_many_rows', 413, /20,000 rows/, () => '\n'.repeat(2_000_000)],
  ['too_many_columns', 413, /200 columns/, () => 'a,'.repeat(300)],
  ['unpacks_too_large', 413, /unpacks/, archiveThatUnderstatesItsSize],
  ['locked', 422, /password/, lockedWorkbook],
  ['pdf', 415, /PDF/, () => '%PDF-1.7\n'],
  ['not_a_spreadsheet', 415, /xlsx/, () => makeJpeg()],
  ['damaged', 422, /save it again/, () => workbook({ Stock: stockList(3) }).subarray(0, 900)],
  ['unclosed_quote', 422, /^Line 2/, () => 'Name,Qty\n"Oak,1\nElm,2\n'],
  ['empty', 422, /empty/, () => ''],
])('refuses a file as %s', async (reason, status, message, make) => {
  expect(await preview(await make())).toMatchObject({
    status,
    body: { error: { reason, message: expect.stringMatching(message) } },
  });
});
