import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HttpError } from './errors';

const KB = 1024;
export const MB = 1024 * KB;

const USUAL_BODY_BYTES = 64 * KB;
const MAX_JSON_DEPTH = 16;
/** Checking a value costs far more than sending it, so their number is bounded too. */
const MAX_JSON_VALUES = 100_000;

const sizeInWords = (bytes: number) =>
  bytes >= MB ? `${Math.floor(bytes / MB)} MB` : `${Math.floor(bytes / KB)} KB`;

export const limitBody = (maxSize = USUAL_BODY_BYTES) =>
  bodyLimit({
    maxSize,
    onError: () => {
      throw new HttpError('too_large', `The request is larger than ${sizeInWords(maxSize)}.`);
    },
  });

/** Reads the text alone, so that a hostile shape is refused before anything is built from it. */
export async function limitJson(c: Context): Promise<void> {
  if (!/^[^;]*json/i.test(c.req.header('Content-Type') ?? '')) return;
  const text = await c.req.text();
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const char = text[at];
    if (char === '"') inString = !inString;
    else if (char === '\\') at++;
    else if (inString) continue;
    else if (char === '}' || char === ']') depth--;
    else if ((char === '{' || char === '[') && ++depth > MAX_JSON_DEPTH) {
      throw new HttpError('malformed', `The JSON is nested more than ${MAX_JSON_DEPTH} deep.`);
    } else if (char === ',' && ++values > MAX_JSON_VALUES) {
      throw new HttpError('too_large', `The JSON holds more than ${MAX_JSON_VALUES} values.`);
    }
  }
}
