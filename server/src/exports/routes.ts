import {
  AVAILABILITY_FORMATS,
  availabilityQuerySchema,
  availableStatuses,
  DOCUMENT_MIME_TYPES,
  INVENTORY_FORMATS,
  inventoryQuerySchema,
  labelOrderSchema,
  MAX_LABELS_PER_FILE,
  type DocumentFormat,
} from '@stockbed/domain';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { MB } from '../http/limits';
import { createRouter, jsonBody, route } from '../http/router';
import { createFileSender } from './sendFile';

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

export function exportRoutes({ db, mediaDir, workers }: ServerContext) {
  const sendFile = createFileSender(db);
  return createRouter()
    .openapi(availability, (c) => {
      const query = c.req.valid('query');
      return sendFile(c, c.var.caller, {
        request: { ...query, kind: 'availability' },
        selection: { locationId: query.locationId, statuses: availableStatuses(query) },
        write: (job, signal) => workers.run('writeAvailability', { ...job, mediaDir }, signal),
      });
    })
    .openapi(inventory, (c) => {
      const query = c.req.valid('query');
      return sendFile(c, c.var.caller, {
        request: { ...query, kind: 'inventory' },
        selection: { locationId: query.locationId },
        write: (job, signal) => workers.run('writeInventory', job, signal),
      });
    })
    .openapi(labels, (c) => {
      const order = c.req.valid('json');
      if (order.listingIds.length * order.copies > MAX_LABELS_PER_FILE) {
        throw new HttpError('too_large', `One file holds at most ${MAX_LABELS_PER_FILE} labels.`);
      }
      return sendFile(c, c.var.caller, {
        request: { ...order, kind: 'labels', format: 'pdf' },
        selection: { ids: order.listingIds },
        write: (job, signal) => workers.run('writeLabels', job, signal),
      });
    });
}
