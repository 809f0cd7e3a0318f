import type { Context, TypedResponse } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Answers with JSON that is text already. The compiler cannot hold it to the route's schema. */
export const jsonText = <Status extends ContentfulStatusCode>(
  c: Context,
  json: string,
  status: Status,
) =>
  c.newResponse(json, status, {
    'Content-Type': 'application/json',
    'Content-Length': String(Buffer.byteLength(json)),
  }) as Response & TypedResponse<never, Status, 'json'>;
