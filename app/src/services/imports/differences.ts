import {
  BASELINE_FIELDS,
  baselineOfStamp,
  fingerprint,
  standInName,
  type Baseline,
  type BaselineField,
  type Listing,
} from '@stockbed/domain';
import { clampQuantity } from '../inventory/listingChanges';
import type { Difference, ImportLine, ImportMemory, Scope } from './types';

const SCOPES: Partial<Record<BaselineField, Scope>> = {
  quantity: 'quantities',
  reserved: 'quantities',
  unitPrice: 'prices',
};

export const scopeOf = (field: BaselineField) => SCOPES[field] ?? 'details';

/** What the line says about a listing that exists. A stand-in name says nothing. */
function cellsOf({ fields, listingId, siteId }: ImportLine) {
  const isStandIn = !listingId && fields.commonName === standInName(fields.botanicalName ?? '');
  const values = {
    ...fields,
    commonName: isStandIn ? undefined : fields.commonName,
    locationId: listingId && siteId,
  };
  return BASELINE_FIELDS.flatMap((field) => {
    const value = values[field];
    return value == null ? [] : { field, value };
  });
}

/** What the line said when it was last imported or exported. */
export function baselineOf(line: ImportLine, listing: Listing, memory: ImportMemory): Baseline {
  if (!line.listingId) return memory.lines[listing.id]?.cells ?? {};
  const imported = memory.exports[listing.id];
  if (imported && imported.stamp === line.stamp) return imported.cells;
  return (line.listingId === listing.id && baselineOfStamp(line.stamp ?? '')) || {};
}

/** Creating a listing and each review of it make one version. Any other is an edit. */
const wasEdited = ({ version, statusHistory }: Listing) =>
  version >
  1 + statusHistory.filter(({ status }) => status === 'approved' || status === 'rejected').length;

function whereChanged(
  { inApp, inFile }: Pick<Difference, 'inApp' | 'inFile'>,
  was: string | undefined,
  listing: Listing,
): Difference['changedIn'] {
  if (was === undefined) return inApp !== null && wasEdited(listing) ? 'unknown' : 'file';
  if (fingerprint(inFile) === was) return 'app';
  return fingerprint(inApp) === was ? 'file' : 'both';
}

/** Whether the file holds the listing's value, allowing for what a spreadsheet does to it. */
function isSame(field: BaselineField, inApp: Difference['inApp'], inFile: Difference['inFile']) {
  if (typeof inApp !== 'string' || typeof inFile !== 'string') return inApp === inFile;
  const lostItsZeros =
    (field === 'sku' || field === 'barcode') && inApp.replace(/^0+/, '') === inFile;
  return lostItsZeros || inApp.replace(/\r\n?/g, '\n') === inFile.replace(/\r\n?/g, '\n');
}

/** The three-way comparison of a line, its listing and their baseline. Blank cells differ in nothing. */
export function differencesOf(
  line: ImportLine,
  listing: Listing,
  baseline: Baseline,
): Difference[] {
  return cellsOf(line).flatMap(({ field, value: inFile }) => {
    const inApp = listing[field];
    if (isSame(field, inApp, inFile)) return [];
    const changedIn = whereChanged({ inApp, inFile }, baseline[field], listing);
    const difference: Difference = { field, inApp, inFile, changedIn };

    const was = Number.parseInt(baseline[field] ?? '', 10);
    if (field === 'quantity' && changedIn === 'both' && inApp !== null && was >= 0) {
      difference.merge = { was, result: clampQuantity(Number(inApp) + Number(inFile) - was) };
    }
    return difference;
  });
}

/** The next baseline. A cell that is put off keeps its old one, so that it comes up again. */
export function advance(baseline: Baseline, line: ImportLine, putOff: Difference[]): Baseline {
  const next = { ...baseline };
  for (const { field, value } of cellsOf(line)) {
    if (!putOff.some((difference) => difference.field === field)) next[field] = fingerprint(value);
  }
  return next;
}
