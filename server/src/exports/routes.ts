import {
  AVAILABILITY_FORMATS,
  availabilityQuerySchema,
  availableStatuses,
  DOCUMENT_MIME_TYPES,
  documentFileName,
  INVENTORY_FORMATS,
  inventoryQuerySchema,
  labelOrderSchema,
  MAX_LABELS_PER_FILE,
  MAX_LISTINGS_PER_FILE,
  type DocumentFormat,
  type Language,
} from '@stockbed/domain';
import type { Context } from 'hono';
import type { ServerContext } from '../context';
import type { Caller } from '../http/access';
import { HttpError, notFound } from '../http/errors';
import { MB } from '../http/limits';
import { createRouter, jsonBody, route } from '../http/router';
import { runInWorker } from '../workers/pool';
import { readStock } from './readStock';
import type { Settled } from './stock';

const BINARY = { schema: { type: 'string', format: 'binary' } } as const;

const fileReply = (formats: readonly DocumentFormat[]) => ({
  description: 'The file',
  content: Object.fromEntries(formats.map((format) => [DOCUMENT_MIME_TYPES[format], BINARY])),
});

const availability = route({
  method: 'get',
  path: '/exports/availability',
  access: 'supplier',
  summary: 'The stock on offer, by category, to send to buyers',
  request: { query: availabilityQuerySchema },
  responses: { 200: fileReply(AVAILABILITY_FORMATS) },
});

const inventory = route({
  method: 'get',
  path: '/exports/inventory',
  access: 'supplier',
  summary: 'Every listing with its private fields, to edit and import again',
  request: { query: inventoryQuerySchema },
  responses: { 200: fileReply(INVENTORY_FORMATS) },
});

const labels = route({
  method: 'post',
  path: '/exports/labels',
  access: 'supplier',
  summary: 'Sheets of QR labels',
  maxBodyBytes: MB,
  request: { body: jsonBody(labelOrderSchema) },
  responses: { 200: fileReply(['pdf']) },
});

function settle<Request extends { language?: Language; date?: string }>(
  request: Request,
  { account }: Caller,
): Settled<Request> {
  return {
    ...request,
    language: request.language ?? account.language,
    date: request.date ?? new Date().toISOString().slice(0, 10),
  };
}

function sendFile(c: Context, bytes: Uint8Array, file: Parameters<typeof documentFileName>[0]) {
  return c.newResponse(new Uint8Array(bytes), 200, {
    'Content-Type': DOCUMENT_MIME_TYPES[file.format],
    'Content-Disposition': `attachment; filename="${documentFileName(file)}"`,
  });
}

export const exportRoutes = ({ db, mediaDir }: ServerContext) =>
  createRouter()
    .openapi(availability, async (c) => {
      const query = settle(c.req.valid('query'), c.var.caller);
      const stock = await readStock(db, c.var.caller.supplierId, {
        locationId: query.locationId,
        statuses: availableStatuses(query),
        max: MAX_LISTINGS_PER_FILE[query.format],
      });
      const bytes = await runInWorker('writeAvailability', { stock, query, mediaDir });
      return sendFile(c, bytes, {
        ...query,
        kind: 'availability',
        nurseryName: stock.supplier.name,
      });
    })
    .openapi(inventory, async (c) => {
      const query = settle(c.req.valid('query'), c.var.caller);
      const stock = await readStock(db, c.var.caller.supplierId, {
        locationId: query.locationId,
        max: MAX_LISTINGS_PER_FILE[query.format],
      });
      const bytes = await runInWorker('writeInventory', { stock, query });
      return sendFile(c, bytes, { ...query, kind: 'inventory', nurseryName: stock.supplier.name });
    })
    .openapi(labels, async (c) => {
      const order = settle(c.req.valid('json'), c.var.caller);
      if (order.listingIds.length * order.copies > MAX_LABELS_PER_FILE) {
        throw new HttpError('too_large', `One file holds at most ${MAX_LABELS_PER_FILE} labels.`);
      }
      const stock = await readStock(db, c.var.caller.supplierId, {
        ids: order.listingIds,
        max: MAX_LABELS_PER_FILE,
      });
      if (stock.records.length < new Set(order.listingIds).size) throw notFound();
      const bytes = await runInWorker('writeLabels', { stock, order });
      const nurseryName = stock.supplier.name;
      return sendFile(c, bytes, { ...order, kind: 'labels', format: 'pdf', nurseryName });
    });
