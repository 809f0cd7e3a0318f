import { IMPORT_LIMITS } from '@stockbed/domain';
import { Unzip, UnzipInflate } from 'fflate';
import { RefusedFile } from '../refusals';
import type { Sheet } from '../sheet';
import { readDelimited } from './delimited';
import { readWorkbook } from './workbook';

/** A slice this long unpacks to 16 MB at most. */
const SLICE_BYTES = 16_384;

/** Counts what really comes out, since an archive may understate its sizes. */
function unpacksTooLarge(bytes: Buffer): boolean {
  let unpacked = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  try {
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      archive.push(bytes.subarray(start, start + SLICE_BYTES));
      if (unpacked > IMPORT_LIMITS.maxUnpackedBytes) return true;
    }
  } catch {
    throw new RefusedFile('damaged');
  }
  return false;
}

function readSheets(bytes: Buffer): Sheet[] {
  const start = bytes.toString('latin1', 0, 200);
  if (start.startsWith('%PDF-')) throw new RefusedFile('pdf');
  if (/^(\xff\xd8\xff|\x89PNG|.{4}ftyp)/s.test(start)) throw new RefusedFile('not_a_spreadsheet');

  const isZip = start.startsWith('PK\x03\x04');
  if (isZip && unpacksTooLarge(bytes)) throw new RefusedFile('unpacks_too_large');
  const isOldExcel = start.startsWith('\xd0\xcf\x11\xe0');
  // Stock programs often write XML or an HTML table and call it .xls.
  const isMarkup = /^\W*<(\?xml|!doctype|html|table|meta)/i.test(start);
  return isZip || isOldExcel || isMarkup ? readWorkbook(bytes) : [readDelimited(bytes)];
}

/** The sheets that hold anything. The bytes decide the format, whatever the file is called. */
export function openFile(file: Uint8Array): Sheet[] {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  return readSheets(bytes).filter(({ lines }) => lines.length > 0);
}
