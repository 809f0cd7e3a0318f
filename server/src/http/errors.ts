import { describeFields, describeRefusal, type ApiError, type ErrorCode } from '@stockbed/domain';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Log } from '../log';

const STATUSES: Record<ErrorCode, ContentfulStatusCode> = {
  invalid: 400,
  malformed: 400,
  wrong_code: 400,
  unauthorized: 401,
  wrong_password: 401,
  no_supplier_access: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  wrong_status: 409,
  site_in_use: 409,
  too_large: 413,
  unsupported_media: 415,
  unreadable_file: 422,
  too_many_attempts: 429,
  internal: 500,
  unavailable: 503,
};

/** What Hono's own validators and middleware mean by each status. */
const HONO_CODES: Partial<Record<number, ErrorCode>> = {
  400: 'malformed',
  403: 'forbidden',
  413: 'too_large',
  415: 'unsupported_media',
};

/** Thrown anywhere under a route to answer with this error. Its code decides the status. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ApiError, 'fields' | 'reason'> = {},
  ) {
    super(message);
  }

  get status() {
    return STATUSES[this.code];
  }
}

export const invalidFields = (fields: Record<string, string>) =>
  new HttpError('invalid', describeFields(fields), { fields });

/** Also the answer for another's record, so that nobody learns that it exists. */
export const notFound = () =>
  new HttpError('not_found', describeRefusal({ code: 'not_found' }).message);

function recognize(error: Error, c: Context): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (c.env?.incoming?.readableAborted)
    return new HttpError('malformed', 'The request was cut off.');
  const code = error instanceof HTTPException ? HONO_CODES[error.status] : undefined;
  return code && new HttpError(code, error.message || 'The request was refused.');
}

export const handleErrors =
  (log: Log): ErrorHandler =>
  (err, c) => {
    const known = recognize(err, c);
    if (!known) log.error({ err }, 'A request failed');
    const { code, message, details, status } =
      known ?? new HttpError('internal', 'Something went wrong on the server. Try again.');
    return c.json({ error: { code, message, ...details } }, status);
  };
