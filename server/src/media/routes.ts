import { PHOTO_LIMITS, photoSchema } from '@stockbed/domain';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { notFound } from '../http/errors';
import { createRouter, jsonReply, route } from '../http/router';
import { toPhoto } from '../listings/records';
import { PHOTO_SIZES } from './photoFiles';
import { readPhoto, savePhoto } from './photos';

const FORM_OVERHEAD_BYTES = 16 * 1024;

const fileSchema = z.file('Attach the photo as a file.').meta({ type: 'string', format: 'binary' });

const upload = route({
  method: 'post',
  path: '/media',
  access: 'supplier',
  summary: "Upload a JPEG. The same supplier's same bytes give the same key.",
  maxBodyBytes: PHOTO_LIMITS.maxBytes + FORM_OVERHEAD_BYTES,
  request: {
    body: {
      required: true,
      content: { 'multipart/form-data': { schema: z.object({ file: fileSchema }) } },
    },
  },
  responses: { 200: jsonReply(photoSchema, 'The photo is stored') },
});

const download = route({
  method: 'get',
  path: '/media/{key}',
  access: 'public',
  summary: 'A photo, for whoever holds its unguessable key',
  request: {
    params: z.object({ key: z.string() }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
  },
  responses: {
    200: { description: 'The photo', content: { 'image/jpeg': { schema: fileSchema } } },
  },
});

export const mediaRoutes = (context: ServerContext) =>
  createRouter()
    .openapi(upload, async (c) => {
      const bytes = Buffer.from(await c.req.valid('form').file.arrayBuffer());
      const photo = await savePhoto(context, c.var.caller.supplierId, bytes);
      return c.json(toPhoto(photo, context.settings.publicUrl), 200);
    })
    .openapi(download, async (c) => {
      const bytes = await readPhoto(context, c.req.valid('param').key, c.req.valid('query').size);
      if (!bytes) throw notFound();
      return c.body(bytes, 200, {
        'Content-Type': 'image/jpeg',
        'Cache-Control': 'public, max-age=31536000, immutable',
      });
    });
