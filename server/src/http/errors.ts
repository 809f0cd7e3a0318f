import {
  describeFields,
  describeIssues,
  describeRefusal,
  type ApiError,
  type ErrorCode,
} from '@stockbed/domain';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';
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

const MAX_FIELDS_NAMED = 20;

export function failedCheck(error: z.ZodError) {
  const fields = Object.entries(describeIssues(error));
  return invalidFields(Object.fromEntries(fields.slice(0, MAX_FIELDS_NAMED)));
}

/** Validates input that no route definition has seen, and refuses it as a route would. */
export function check<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw failedCheck(result.error);
  return result.data;
}

/** Also the answer for another's record, so that nobody learns that it exists. */
export const notFound = () =>
  new HttpError('not_found', describeRefusal({ code: 'not_found' }).message);

function recognize(error: Error, c: Context): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (c.env?.incoming?.readableAborted)
    return new HttpError('malformed', 'The request was cut off.');
  const code = error instanceof HTTPException ? HONO_CODES[error.status] : undefined;
  if (code === 'unsupported_media') {
    return new HttpError(
      code,
      'Send Content-Type application/json, or multipart/form-data for a file.',
    );
  }
  return code && new HttpError(code, error.message || 'The request was refused.');
}

const asJson = (c: Context, { code, message, details, status }: HttpError) =>
  c.json({ error: { code, message, ...details } }, status);

/** Whatever is not a known refusal is logged, and answered as a 500 that gives nothing away. */
export const handleErrors =
  (
    log: Log,
    answer: (c: Context, error: HttpError) => Response | Promise<Response> = asJson,
  ): ErrorHandler =>
  (err, c) => {
    const known = recognize(err, c);
    if (!known) log.error({ err }, 'A request failed');
    return answer(
      c,
      known ?? new HttpError('internal', 'Something went wrong on the server. Try again.'),
    );
  };
