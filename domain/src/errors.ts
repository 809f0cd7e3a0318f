import { z } from 'zod';
import { describeProblems, type Problems } from './problems';

const ERROR_CODES = [
  'invalid',
  'malformed',
  'too_large',
  'unsupported_media',
  'unreadable_file',
  'unauthorized',
  'wrong_password',
  'wrong_code',
  'no_supplier_access',
  'forbidden',
  'not_found',
  'conflict',
  'wrong_status',
  'site_in_use',
  'too_many_attempts',
  'unavailable',
  'internal',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export const apiErrorSchema = z
  .object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    /** A finer cause than `code`, for a client that words the error itself. */
    reason: z.string().optional(),
  })
  .meta({ id: 'Error' });

export type ApiError = z.infer<typeof apiErrorSchema>;

export const errorReplySchema = z.object({ error: apiErrorSchema });

/** Why the rules turn a change down. */
export type Refusal =
  | { code: 'invalid'; problems: Problems }
  | { code: 'wrong_status'; status: string }
  | { code: 'site_in_use'; listings: number }
  | { code: 'not_found' };

export type Ruling<Value> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

export const allow = <Value>(value: Value): Ruling<Value> => ({ ok: true, value });

export const refuse = (refusal: Refusal): Ruling<never> => ({ ok: false, refusal });

export const refuseFields = (problems: Problems) => refuse({ code: 'invalid', problems });

export const describeFields = (fields: Record<string, string>) =>
  Object.entries(fields)
    .map(([field, sentence]) => `${field}: ${sentence}`)
    .join(' ');

export function describeRefusal(refusal: Refusal): ApiError {
  const { code } = refusal;
  switch (code) {
    case 'invalid': {
      const fields = describeProblems(refusal.problems);
      return { code, message: describeFields(fields), fields };
    }
    case 'wrong_status':
      return { code, message: `This cannot be done while the listing is ${refusal.status}.` };
    case 'site_in_use': {
      const noun = refusal.listings === 1 ? 'listing' : 'listings';
      return { code, message: `Move or remove ${refusal.listings} ${noun} first.` };
    }
    case 'not_found':
      return { code, message: 'There is no such record.' };
  }
}
