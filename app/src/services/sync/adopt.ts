import type { Entry, StockRecord } from '../outbox/types';

/** Takes the server's record only if it is newer. Ids are never reused, so a deletion is final. */
export function adoptRecord(entry: Entry, record: StockRecord) {
  if (!entry.deleted && record.version > (entry.record?.version ?? 0)) entry.record = record;
}
