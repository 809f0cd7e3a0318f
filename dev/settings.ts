import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { parseOrFail } from './command';

const port = z.coerce.number().int().min(1).max(65_535);
const webAddress = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const schema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).default('postgres://localhost'),
  PORT: port.default(3000),
  PREVIEW_PORT: port.default(8081),
  PUBLIC_URL: webAddress.optional(),
  GEOCODER_URL: webAddress.optional(),
  // The database outlives a checkout, so its photos must too.
  MEDIA_DIR: z.string().default(join(homedir(), '.local/share/stockbed/dev-media')),
});

const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));

/** The dev commands need no setting. Each of these may be given in the environment. */
export const settings = parseOrFail(schema, given);
