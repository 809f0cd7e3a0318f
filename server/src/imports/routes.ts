import {
  IMPORT_LIMITS,
  importChoicesSchema,
  importPreviewSchema,
  type ErrorCode,
  type FileRefusal,
} from '@stockbed/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { jsonText } from '../http/jsonText';
import { createRouter, jsonReply, route } from '../http/router';
import { readSupplierState } from '../suppliers/supplierState';
import { sites } from '../suppliers/tables';
import { RefusedFile } from './refusals';

const FORM_OVERHEAD_BYTES = 32 * 1024;
const READING_LIMIT_MS = 60_000;

const CODES: Record<FileRefusal, ErrorCode> = {
  file_too_large: 'too_large',
  too_many_rows: 'too_large',
  too_many_columns: 'too_large',
  unpacks_too_large: 'too_large',
  pdf: 'unsupported_media',
  not_a_spreadsheet: 'unsupported_media',
  locked: 'unreadable_file',
  damaged: 'unreadable_file',
  unclosed_quote: 'unreadable_file',
  empty: 'unreadable_file',
  no_such_sheet: 'invalid',
};

const jsonField = z
  .string()
  .max(FORM_OVERHEAD_BYTES)
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Give this as JSON.');
      return z.NEVER;
    }
  });

const formSchema = z.object({
  file: z.file('Attach the spreadsheet as a file.').meta({ type: 'string', format: 'binary' }),
  sheet: importChoicesSchema.shape.sheet,
  columns: jsonField
    .pipe(importChoicesSchema.shape.columns)
    .optional()
    .meta({ description: 'Corrections as JSON: [{"index": 2, "role": "heightCm", "unit": "ft"}]' }),
});

const preview = route({
  method: 'post',
  path: '/imports/preview',
  access: 'supplier',
  summary: 'Read a stock list in xlsx, xls, CSV or TSV. Nothing is stored.',
  maxBodyBytes: IMPORT_LIMITS.maxBytes + FORM_OVERHEAD_BYTES,
  request: { body: { required: true, content: { 'multipart/form-data': { schema: formSchema } } } },
  responses: { 200: jsonReply(importPreviewSchema, 'Every line, as a row or as skipped') },
});

/** Running into a limit on the body, on time or on memory says something about the file too. */
function refusalBehind(error: Error): RefusedFile | undefined {
  if (error instanceof RefusedFile) return error;
  const code = 'code' in error ? error.code : undefined;
  if (code === 'too_large') return new RefusedFile('file_too_large');
  const gaveUp = code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError';
  return gaveUp ? new RefusedFile('unpacks_too_large') : undefined;
}

export function importRoutes({ db, workers }: ServerContext) {
  const router = createRouter().openapi(preview, async (c) => {
    const { file, ...choices } = c.req.valid('form');
    if (file.size > IMPORT_LIMITS.maxBytes) throw new RefusedFile('file_too_large');
    const { supplier } = await readSupplierState(db, c.var.caller.supplierId);
    const owned = await db.select().from(sites).where(eq(sites.supplierId, supplier.id));
    const siteNames = owned.map(({ record }) => record.name);
    const bytes = new Uint8Array(await file.arrayBuffer());

    const result = await workers.run(
      'previewSpreadsheet',
      { bytes, choices, currency: supplier.currency, siteNames },
      AbortSignal.timeout(READING_LIMIT_MS),
    );
    if (result.refusal) throw new RefusedFile(result.refusal, result.line);
    return jsonText(c, result.json, 200);
  });

  router.onError((error) => {
    const refusal = refusalBehind(error);
    if (!refusal) throw error;
    throw new HttpError(CODES[refusal.reason], refusal.message, { reason: refusal.reason });
  });
  return router;
}
