import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Level 3 takes under half the time of the usual level, and listings come out 5% larger. */
const compress = (text: string) => promisify(gzip)(text, { level: 3, chunkSize: 128 * 1024 });

/** Answers with JSON that is text already. The compiler cannot hold it to the route's schema. */
export async function jsonText<Status extends ContentfulStatusCode>(
  c: Context,
  json: string,
  status: Status,
) {
  const encoding = accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: '' });
  const reply = c.newResponse(encoding ? await compress(json) : json, status, {
    'Content-Type': 'application/json',
    ...(encoding && { 'Content-Encoding': encoding }),
  });
  return reply as Response & TypedResponse<never, Status, 'json'>;
}
