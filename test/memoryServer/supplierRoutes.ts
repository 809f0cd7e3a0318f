import { createHash } from 'node:crypto';
import { batchStatus, deviceSchema, outboxBatchSchema, SYNC_PAGE } from '@stockbed/domain';
import { Hono } from 'hono';
import { HttpError } from '../../server/src/http/errors';
import { limitSchema } from '../../server/src/http/paging';
import { toPhoto } from '../../server/src/listings/records';
import { cursorAt, positionOf } from '../../server/src/sync/position';
import { applyOps, changesAfter, holdsId, numberRecords } from './nursery';
import { found, nurseryOf, parse, type MemoryEnv } from './state';

const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** Reads a JPEG's size from its header. Decoding it would slow a simulation and tell it nothing. */
function sizeOf(jpeg: Buffer) {
  for (
    let at = 2;
    jpeg[at] === 0xff && at + 9 <= jpeg.length;
    at += 2 + jpeg.readUInt16BE(at + 2)
  ) {
    if (FRAME_MARKERS.includes(jpeg.readUInt16BE(at))) {
      return { height: jpeg.readUInt16BE(at + 5), width: jpeg.readUInt16BE(at + 7) };
    }
  }
  throw new HttpError('unsupported_media', 'The file is not a JPEG.');
}

export const supplierRoutes = new Hono<MemoryEnv>()
  .get('/sync', (c) => {
    const nursery = nurseryOf(c);
    const { epoch, epochStartedAt } = c.env;
    const limit = parse(limitSchema(SYNC_PAGE), c.req.query('limit'));
    const since = positionOf(c.req.query('since'));
    const start = since?.epoch === epoch && since.seq <= nursery.counter ? since.seq : 0;
    const { end, ...changes } = changesAfter(nursery, start, limit);
    const hasMore = end < nursery.counter;
    return c.json({
      cursor: cursorAt({ epoch, seq: end, from: 0 }),
      hasMore,
      progress: hasMore ? end / nursery.counter : 1,
      epoch,
      epochStartedAt,
      supplier: nursery.supplier,
      ...changes,
    });
  })
  .post('/outbox', async (c) => {
    const body = await c.req.json();
    const nursery = nurseryOf(c);
    const { ops, since } = parse(outboxBatchSchema, body);
    const others = c.env.nurseries.filter((other) => other !== nursery);
    const ids = ops.map((op) => op.entityId);
    nursery.foreignIds = new Set(ids.filter((id) => others.some((other) => holdsId(other, id))));

    const { epoch } = c.env;
    numberRecords(nursery);
    const start = nursery.counter;
    const results = applyOps(nursery, ops, { epoch, now: c.env.now() });
    const { end, listings, ...besideListings } = changesAfter(nursery, start, Infinity);
    const missesNothing =
      since === cursorAt({ epoch, seq: start, from: 0 }) &&
      Object.values(besideListings).flat().length === 0;
    const cursor = missesNothing ? cursorAt({ epoch, seq: end, from: 0 }) : undefined;
    return c.json({ results, supplier: nursery.supplier, epoch, cursor }, batchStatus(results));
  })
  .post('/media', async (c) => {
    const bytes = await new Response((await c.req.formData()).get('file')).arrayBuffer();
    const { supplier, photos } = nurseryOf(c);
    const jpeg = Buffer.from(bytes);
    const key = createHash('sha256').update(supplier.id).update(jpeg).digest('hex');
    const photo = toPhoto({ key, ...sizeOf(jpeg) }, c.env.url);
    photos.set(key, photo);
    c.env.files.set(key, bytes);
    return c.json(photo);
  })
  .get('/media/:key', (c) =>
    c.body(found(c.env.files.get(c.req.param('key'))), 200, { 'Content-Type': 'image/jpeg' }),
  )
  .get('/notifications', (c) =>
    c.json({ items: [...nurseryOf(c).notifications.values()].reverse(), nextCursor: null }),
  )
  .post('/notifications/read', async (c) => {
    const { ids } = await c.req.json();
    const { notifications } = nurseryOf(c);
    for (const item of notifications.values()) {
      if (!item.read && ids.includes(item.id)) notifications.set(item.id, { ...item, read: true });
    }
    return c.body(null, 204);
  })
  .put('/devices', async (c) => {
    nurseryOf(c);
    parse(deviceSchema, await c.req.json());
    return c.body(null, 204);
  });
