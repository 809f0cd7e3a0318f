import {
  DOCUMENT_MIME_TYPES,
  documentFileName,
  MAX_LISTINGS_PER_FILE,
  type DocumentFormat,
  type DocumentKind,
  type Language,
} from '@stockbed/domain';
import type { Context } from 'hono';
import type { Database } from '../database/connect';
import type { SupplierCaller } from '../http/access';
import { HttpError } from '../http/errors';
import { readStock, type Selection } from './readStock';
import type { Job } from './stock';
import { createTurns } from './turns';

interface FileRequest {
  kind: DocumentKind;
  format: DocumentFormat;
  language?: Language;
  date?: string;
}

interface Recipe<Request> {
  request: Request;
  selection: Selection;
  /** `signal` aborts when the client hangs up. */
  write(job: Job<Request>, signal: AbortSignal): Promise<Uint8Array>;
}

/** A nursery's files are made one at a time, so that no nursery can occupy every worker thread. */
export function createFileSender(db: Database) {
  const inTurn = createTurns();

  return <Request extends FileRequest>(
    c: Context,
    { account, supplierId }: SupplierCaller,
    { request: asked, selection, write }: Recipe<Request>,
  ) =>
    inTurn(supplierId, async () => {
      const request = {
        ...asked,
        language: asked.language ?? account.language,
        date: asked.date ?? new Date().toISOString().slice(0, 10),
      };
      const stock = await readStock(db, supplierId, selection, MAX_LISTINGS_PER_FILE[asked.format]);
      const { signal } = c.req.raw;
      const bytes = await write({ stock, request }, signal).catch((error: unknown) => {
        throw signal.aborted ? new HttpError('unavailable', 'The request was abandoned.') : error;
      });
      const name = documentFileName({ ...request, nurseryName: stock.supplier.name });
      return c.newResponse(new Uint8Array(bytes), 200, {
        'Content-Type': DOCUMENT_MIME_TYPES[request.format],
        'Content-Disposition': `attachment; filename="${name}"`,
      });
    });
}
